import { screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  pickValue,
  pressControl,
  startAppWithPet,
  withStore,
} from '../../../test/app';
import { createTestServices } from '../../../test/testServices';
import { latestWeightQuery } from '../../data/repositories/weights';
import { saveRecord, updateSettings } from '../../data/write';

function openWeightPanel(kgByDate = {}, { weightUnit = 'kg', services = undefined } = {}) {
  return startAppWithPet({
    services,
    url: '/health?tab=weight',
    async seed(store, pet) {
      await updateSettings(store, { weightUnit });
      for (const [date, kg] of Object.entries(kgByDate))
        await saveRecord(store, 'weightEntries', { petId: pet.id, date, kg });
    },
  });
}

async function addWeight(text) {
  await pressControl('Add weight');
  await enterText('Weight', text);
  await pressControl('Save');
}

test('acceptance 5: 5 kg shows as 10.0 jin after the unit is switched', async () => {
  await openWeightPanel();
  await addWeight('5');
  await pressControl('Home', 'tab');
  await pressControl('Settings');
  await pressControl('jin', 'radio');
  await pressControl('Back');
  await pressControl('Health', 'tab');
  await pressControl('Weight', 'tab');
  expect(await screen.findByRole('button', { name: /^Today.*10\.0 jin$/ })).toBeOnTheScreen();
});

test('the empty state opens the form', async () => {
  await openWeightPanel();
  await pressControl('Add the first weight');
  expect(screen.getByRole('heading', { name: 'Add weight' })).toBeOnTheScreen();
});

test('0.05 kg is shown with two decimals', async () => {
  await openWeightPanel({ '2026-06-10': 0.05 });
  expect(await screen.findByRole('button', { name: /0\.05 kg$/ })).toBeOnTheScreen();
});

test('a saved weight shows its change from the previous entry', async () => {
  await openWeightPanel({ '2026-03-08': 9.5 });
  await addWeight('9,3');
  expect(await screen.findByText('−0.2 since 8 Mar')).toBeOnTheScreen();
});

test('the range message is in the current unit', async () => {
  await openWeightPanel({}, { weightUnit: 'jin' });
  await addWeight('301');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight in the range 0.1–300 jin');
});

test('the edit form shows the exact value', async () => {
  await openWeightPanel({ '2026-06-10': 4.25 });
  await pressControl(/^10 June/);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('4.25');
});

test.each(['jin', 'lb'])('saving 4.25 kg unchanged in %s leaves 4.25 stored', async (weightUnit) => {
  const { services, pet } = await openWeightPanel({ '2026-06-10': 4.25 }, { weightUnit });
  await pressControl(/^10 June/);
  await pressControl('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  const latest = await withStore(services, (store) =>
    store.database.read((session) => latestWeightQuery.run(session, pet.id)),
  );
  expect(latest.kg).toBe(4.25);
});

test('a range limits the chart to the months before the latest entry', async () => {
  await openWeightPanel({ '2024-01-01': 3, '2025-10-01': 9.7, '2025-12-01': 9.5 });
  await pressControl('3 months', 'radio');
  expect(screen.getByRole('img', { name: /^Weight chart/ })).toHaveAccessibleName(
    'Weight chart from 1 October 2025 to 1 December 2025. Lowest 9.5 kg, highest 9.7 kg.',
  );
});

test('Undo restores a deleted weight', async () => {
  await openWeightPanel({ '2026-06-10': 9.6 });
  await pressControl(/^10 June/);
  await pressControl('Delete');
  expect(await screen.findByText('No weights yet')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(await screen.findByText('Latest · 10 June')).toBeOnTheScreen();
});

test('Try again reloads after a failed query', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(services, /SELECT id, date, kg/);
  await openWeightPanel({ '2026-06-10': 9.6 }, { services });
  await screen.findByText('This could not be loaded');
  stopFailing();
  await pressControl('Try again');
  expect(await screen.findByText('Latest · 10 June')).toBeOnTheScreen();
});

describe('the form', () => {
  async function openNewWeightForm() {
    await openWeightPanel({ '2026-03-08': 9.5, '2026-06-10': 9.6 });
    await pressControl('Add weight');
  }

  test('names the previous weight', async () => {
    await openNewWeightForm();
    expect(screen.getByText('Last time 9.6 kg · 10 June')).toBeOnTheScreen();
  });

  test('shows the change as the weight is typed', async () => {
    await openNewWeightForm();
    await enterText('Weight', '9.8');
    expect(screen.getByText('Last time 9.6 kg · +0.2 since 10 Jun')).toBeOnTheScreen();
  });

  test('compares a backdated weight with the entry before its date', async () => {
    await openNewWeightForm();
    await pickValue('Date', '2026-04-01');
    expect(screen.getByText('Last time 9.5 kg · 8 March')).toBeOnTheScreen();
  });

  test('draws the typed weight at the end of the trend', async () => {
    await openNewWeightForm();
    await enterText('Weight', '9.8');
    expect(screen.getByRole('img', { name: /^Weight chart/ })).toHaveAccessibleName(
      'Weight chart from 8 March 2026 to 14 June 2026. Lowest 9.5 kg, highest 9.8 kg.',
    );
  });

  test('does not compare an edited entry with itself', async () => {
    await openWeightPanel({ '2026-06-10': 9.6 });
    await pressControl(/^10 June/);
    expect(screen.getByText('Mochi’s first weigh-in')).toBeOnTheScreen();
  });
});
