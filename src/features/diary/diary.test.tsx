import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  pickValue,
  pressControl,
  restartApp,
  startApp,
  startAppWithPet,
  withStore,
} from '../../../test/app';
import { DATASET_SHAPES, generateDataset, loadDataset } from '../../../test/datasets';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { createPickResult, createTestServices } from '../../../test/testServices';

const pet = { arrivalDate: '2026-01-01' };

function openDiary(entryFields = undefined, options = {}) {
  const addEntry = entryFields && ((store, { id }) => addDiaryEntry(store, id, entryFields));
  return startAppWithPet({ url: '/diary', pet, seed: addEntry, ...options });
}

async function openNewEntry(options = {}) {
  const app = await openDiary(undefined, options);
  await pressControl('Add diary entry');
  return app;
}

async function chooseMilestone(title) {
  await pressControl(/^Choose a milestone/);
  await pressControl(title, 'radio');
}

test('a saved entry is listed with its day number', async () => {
  await openNewEntry();
  await enterText('Title', 'Rain again');
  await pickValue('Date', '2026-01-10');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: /Rain again/ })).toHaveTextContent(/10 January · day 10/);
});

test('an entry needs a title', async () => {
  await openNewEntry();
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('This is needed');
});

test('a future date is rejected', async () => {
  await openNewEntry();
  await enterText('Title', 'Rain again');
  await pickValue('Date', '2026-06-15');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier day');
});

test('a milestone supplies the title and a writing prompt', async () => {
  await openNewEntry();
  await chooseMilestone('First snow');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First snow');
  expect(screen.getByPlaceholderText('Everything had turned white, so I…')).toBeOnTheScreen();
});

test('a milestone keeps a title that the owner typed', async () => {
  await openNewEntry();
  await enterText('Title', 'Cold flour');
  await chooseMilestone('First snow');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cold flour');
});

test('Came home takes the arrival date', async () => {
  await openNewEntry();
  await chooseMilestone('Came home');
  expect(screen.getByRole('button', { name: /^Date, 1 January/ })).toBeOnTheScreen();
});

test('a milestone keeps a date that the owner chose', async () => {
  await openNewEntry();
  await pickValue('Date', '2026-02-03');
  await chooseMilestone('Came home');
  expect(screen.getByRole('button', { name: /^Date, 3 February/ })).toBeOnTheScreen();
});

test('writing about a milestone still to come records it', async () => {
  await openDiary();
  await pressControl(/^0 of 11 milestones/);
  await pressControl(/^Came home/);
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: /^1 of 11 milestones/ })).toHaveTextContent(
    /Still to come: First bath \+9$/,
  );
});

test('an archived pet has no milestones still to come', async () => {
  await openDiary(
    { milestoneKey: 'first_bath' },
    { pet: { archivedOn: '2026-06-10', archiveReason: 'passed_away' } },
  );
  expect(await screen.findByRole('button', { name: '1 milestone' })).not.toHaveTextContent(/Still to come/);
});

test('the date of a photo can become the entry’s', async () => {
  const { services } = await openNewEntry();
  services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(1, { takenOn: '2026-03-08' }));
  await pressControl('Library');
  await pressControl('Use this date');
  expect(screen.getByRole('button', { name: /^Date, 8 March/ })).toBeOnTheScreen();
});

test('a draft is restored after a restart', async () => {
  const { services } = await openNewEntry();
  await chooseMilestone('First snow');
  await enterText('In Mochi’s words', 'It was cold.');
  await pressControl('Library');
  await screen.findByRole('button', { name: 'Open photo 1 of 1' });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await restartApp(services, '/diary');
  await pressControl('Add diary entry');
  expect(await screen.findByLabelText('In Mochi’s words')).toHaveDisplayValue('It was cold.');
  expect(screen.getByRole('button', { name: /^First snow/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('a saved entry leaves no draft', async () => {
  await openNewEntry();
  await enterText('Title', 'Rain again');
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await pressControl('Save');
  await pressControl('Add diary entry');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a full disk keeps the input', async () => {
  const services = createTestServices();
  failQueries(services, /INSERT INTO diaryEntries/);
  await openNewEntry({ services });
  await enterText('Title', 'Rain again');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rain again');
});

test('an edit shows on the entry’s page', async () => {
  await openDiary({ title: 'Rain again' });
  await pressControl(/Rain again/);
  await pressControl('Edit');
  await enterText('Title', 'Sun at last');
  await pressControl('Save');
  expect(await screen.findByRole('heading', { name: 'Sun at last' })).toBeOnTheScreen();
});

test('Undo brings a deleted entry back to the list', async () => {
  await openDiary({ title: 'Rain again' });
  await pressControl(/Rain again/);
  await pressControl('Edit');
  await pressControl('Delete');
  expect(await screen.findByText('Mochi has a story to tell')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(await screen.findByRole('button', { name: /Rain again/ })).toBeOnTheScreen();
});

describe('with 5,000 entries', () => {
  beforeEach(async () => {
    const services = createTestServices();
    const dataset = generateDataset(
      { ...DATASET_SHAPES.onePet, counts: { ...DATASET_SHAPES.oneYear.counts, diaryEntries: 5_000 } },
      { today: '2026-06-14' },
    );
    await withStore(services, (store) => loadDataset(store, dataset));
    await startApp(services, '/diary');
  });

  test('the list mounts at most 40 rows', async () => {
    expect((await screen.findAllByText(/ · day \d/)).length).toBeLessThanOrEqual(40);
  });

  test('the list loads only thumbnails', async () => {
    await screen.findAllByText(/ · day \d/);
    const images = screen.container.queryAll((element) => element.props.cachePolicy !== undefined);
    expect(images).not.toHaveLength(0);
    for (const image of images) expect([image.props.source].flat()[0].uri).toContain('/thumbnails/');
  });
});

test('a form defers a time zone reload until its changes are saved', async () => {
  const { services } = await openNewEntry();
  await enterText('Title', 'Rain again');
  const [{ value: endDeferral }] = services.device.deferReload.mock.results;
  expect(endDeferral).not.toHaveBeenCalled();
  await pressControl('Save');
  expect(endDeferral).toHaveBeenCalledTimes(1);
});
