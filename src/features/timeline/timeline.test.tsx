import { act, screen } from '@testing-library/react-native';

import { enterText, failQueries, pressControl, startAppWithPet, waitUntilIdle } from '../../../test/app';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { createTestServices } from '../../../test/testServices';
import { timelineQuery } from '../../data/repositories/timeline';
import { saveRecord } from '../../data/write';
import * as timelineList from './TimelineList';

function openTimeline(options = {}) {
  return startAppWithPet({
    url: '/timeline',
    pet: { birthDate: '2024-04-02' },
    async seed(store, { id: petId }) {
      await addDiaryEntry(store, petId, { title: 'Rain again', date: '2026-06-07' });
      await addDiaryEntry(store, petId, { title: 'The café', text: 'There was cheese.', date: '2025-03-01' });
      await saveRecord(store, 'weightEntries', { petId, date: '2026-05-01', kg: 9 });
    },
    ...options,
  });
}

async function waitForDebounce() {
  await act(() => jest.advanceTimersByTimeAsync(250));
  await waitUntilIdle();
}

async function searchFor(text) {
  await enterText('Search records', text);
  await waitForDebounce();
}

afterEach(() => jest.restoreAllMocks());

test('the timeline marks birthdays', async () => {
  await openTimeline();
  expect(await screen.findByText('Mochi turned 2')).toBeOnTheScreen();
});

test('each month shows the pet’s age', async () => {
  await openTimeline();
  expect(await screen.findByText('10 months old')).toBeOnTheScreen();
});

test('a new pet’s timeline says what will fill it', async () => {
  await openTimeline({ seed: undefined });
  expect(await screen.findByText(/^Whatever you record for Mochi/)).toBeOnTheScreen();
});

test('a filter shows only its kind', async () => {
  await openTimeline();
  await pressControl('Weight', 'radio');
  expect(await screen.findByText('9.0 kg')).toBeOnTheScreen();
  expect(screen.queryByText('Rain again')).not.toBeOnTheScreen();
});

test('an empty filter offers to show everything', async () => {
  await openTimeline();
  await pressControl('Places', 'radio');
  await pressControl('Show everything');
  expect(await screen.findByText('Rain again')).toBeOnTheScreen();
});

test('a jump to a year hides later records until Back to today', async () => {
  await openTimeline();
  await pressControl('Jump to a year');
  await pressControl('2025', 'radio');
  expect(await screen.findByText('The café')).toBeOnTheScreen();
  expect(screen.queryByText('Rain again')).not.toBeOnTheScreen();
  await pressControl('Back to today');
  expect(await screen.findByText('Rain again')).toBeOnTheScreen();
});

test('a search from Home opens its result', async () => {
  await openTimeline({ url: '/' });
  await pressControl('Search');
  await searchFor('CAFE');
  await pressControl(/cheese/);
  expect(await screen.findByRole('heading', { name: 'The café' })).toBeOnTheScreen();
});

test('a badge’s row opens that badge', async () => {
  await openTimeline();
  await pressControl(/^Storyteller/);
  expect(await screen.findByText('Unlocked on 14 June 2026')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openTimeline();
  await searchFor('xylophone');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('clearing the search restores the list', async () => {
  await openTimeline();
  await searchFor('xylophone');
  await pressControl('Clear search');
  expect(await screen.findByText('Rain again')).toBeOnTheScreen();
});

test('typing does not render the list until it pauses', async () => {
  const renderSpy = jest.spyOn(timelineList, 'TimelineList');
  await openTimeline();
  await screen.findByText('Rain again');
  renderSpy.mockClear();
  for (const text of ['r', 'ra', 'rai', 'rain']) await enterText('Search records', text);
  expect(renderSpy).not.toHaveBeenCalled();
  await waitForDebounce();
  expect(renderSpy).toHaveBeenCalled();
});

test('a typed word runs one query', async () => {
  await openTimeline();
  await screen.findByText('Rain again');
  const querySpy = jest.spyOn(timelineQuery, 'run');
  for (const text of ['r', 'ra', 'rai', 'rain']) await enterText('Search records', text);
  await waitForDebounce();
  expect(querySpy).toHaveBeenCalledTimes(1);
});

test('a failed query can be retried', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(services, /AS sortKey/);
  await openTimeline({ services });
  await screen.findByText('This could not be loaded');
  stopFailing();
  await pressControl('Try again');
  expect(await screen.findByText('Rain again')).toBeOnTheScreen();
});
