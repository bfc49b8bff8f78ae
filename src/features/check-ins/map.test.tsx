import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  enterText,
  failQueries,
  pressControl,
  startApp,
  startAppWithPet,
  waitUntilIdle,
  withStore,
} from '../../../test/app';
import { addCheckIn } from '../../../test/checkIns';
import { DATASET_SHAPES, generateDataset, loadDataset } from '../../../test/datasets';
import { createTestServices } from '../../../test/testServices';
import { updateSettings } from '../../data/write';

const LAKE = { placeName: 'West Lake' };
const BEACH = {
  placeName: 'Songlan',
  placeType: 'beach',
  city: 'Ningbo',
  lat: 29.43,
  lng: 121.96,
  favorite: true,
};

function openMap(checkIns, options = {}) {
  async function addCheckIns(store, pet) {
    for (const fields of checkIns) await addCheckIn(store, pet.id, fields);
  }
  return startAppWithPet({ url: '/map', seed: addCheckIns, ...options });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

async function navigateTo(url) {
  await act(() => router.navigate(url));
  await waitUntilIdle();
}

test('acceptance 8: "Hangzhou" and " hangzhou" count as one city', async () => {
  await openMap([{ city: 'Hangzhou' }, { city: ' hangzhou' }]);

  expect(await screen.findByRole('checkbox', { name: '1 city' })).toBeOnTheScreen();
});

test('acceptance 9: the first check-in unlocks Explorer with a date, and deleting it keeps the badge', async () => {
  await openMap([]);
  await screen.findByText('Where has Mochi been?');
  await navigateTo('/check-ins/edit');
  await enterText('Place name', 'West Lake');
  await pressControl('Save');
  await navigateTo('/badges');
  expect(await findButton(/^Explorer.*14 Jun\w* 2026/)).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl(/^West Lake/);
  await pressControl('Delete');
  await screen.findByText('Where has Mochi been?');
  await navigateTo('/badges');
  expect(await findButton(/^Explorer.*14 Jun\w* 2026/)).toBeOnTheScreen();
});

test('a pin opens its check-in', async () => {
  await openMap([LAKE, BEACH]);
  await pressControl('Songlan, Beach');

  expect(screen.getByRole('heading', { name: 'Songlan' })).toBeOnTheScreen();
});

test.each([
  ['2026-01-10', 'Hangzhou · 10 January 2026 · day 10'],
  ['2026-03-01', 'Hangzhou · 1 March 2026'],
])('with a pet archived on 2026-02-01, a check-in on %s reads "%s"', async (date, expectedText) => {
  const pet = { arrivalDate: '2026-01-01', archivedOn: '2026-02-01', archiveReason: 'passed_away' };
  await openMap([{ ...LAKE, date }], { pet });
  await pressControl('West Lake, Park');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('with large text, each part of a dateline has its own line', async () => {
  const services = createTestServices();
  services.device.useFontScale = () => 2;
  await openMap([{ ...LAKE, date: '2026-01-10' }], { services, pet: { arrivalDate: '2026-01-01' } });
  await pressControl('West Lake, Park');

  expect(
    screen.getByText(/^Hangzhou\n10 January 2026\nday\s10$/, { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

test('a check-in without coordinates opens from the list', async () => {
  await openMap([{ ...LAKE, lat: null, lng: null }]);
  await pressControl(/^West Lake.*Not on the map/);

  expect(screen.getByRole('button', { name: 'Add a position' })).toBeOnTheScreen();
});

test('a long press starts a check-in at that position', async () => {
  await openMap([]);
  await fireEvent(await screen.findByTestId('map'), 'longPress', { lat: 30.2512345, lng: 120.14 });

  expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('30.25123, 120.14');
});

test('a cluster splits into its pins', async () => {
  await openMap([LAKE, { placeName: 'Lingyin', lng: 120.1 }, BEACH]);
  await pressControl('2 check-ins here');

  expect(await findButton('Lingyin, Park')).toBeOnTheScreen();
});

test('a cluster of repeat visits lists them', async () => {
  await openMap([LAKE, LAKE, BEACH]);
  await pressControl('2 check-ins here');

  expect(await findButton('2 check-ins')).toBeExpanded();
  expect(screen.getAllByTestId('check-in-row')).toHaveLength(2);
});

test.each([
  ['favourite', [['1 favourite', 'checkbox']]],
  ['type', [['Show one type of place'], ['Beach', 'radio']]],
  ['city', [['2 cities', 'checkbox'], [/^Ningbo/]]],
])('the %s filter narrows the pins and the list', async (_name, presses) => {
  await openMap([LAKE, BEACH]);
  for (const [name, role] of presses) await pressControl(name, role);

  expect(await findButton('1 check-in')).toBeOnTheScreen();
  expect(queryButton('Songlan, Beach')).toBeOnTheScreen();
  expect(queryButton(/West Lake/)).toBeNull();
});

test('the chip of a type filter clears it', async () => {
  await openMap([LAKE, BEACH]);
  await pressControl('Show one type of place');
  await pressControl('Beach', 'radio');
  await pressControl('Beach', 'checkbox');

  expect(await findButton('2 check-ins')).toBeOnTheScreen();
});

test('the back button collapses the list', async () => {
  const { services } = await openMap([LAKE]);
  await pressControl('1 check-in');
  await act(() => services.device.pressBackButton());

  expect(await findButton('1 check-in')).toBeCollapsed();
});

test('a filter without matches can be cleared', async () => {
  await openMap([LAKE]);
  await pressControl('0 favourites', 'checkbox');
  await screen.findByText('No check-ins match');
  await pressControl('Clear filters');

  expect(await findButton('West Lake, Park')).toBeOnTheScreen();
});

test('a favourite set on the detail screen is counted on the map', async () => {
  await openMap([LAKE]);
  await pressControl('West Lake, Park');
  await pressControl('Add to favourites');
  await pressControl('Back');

  expect(await screen.findByRole('checkbox', { name: '1 favourite' })).toBeOnTheScreen();
});

test('Undo brings back a deleted check-in and its pin', async () => {
  await openMap([LAKE]);
  await pressControl('West Lake, Park');
  await pressControl('Delete');
  await pressControl('Undo');

  expect(await findButton('West Lake, Park')).toBeOnTheScreen();
});

test('a failed load offers Try again', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(services, /from "checkIns"/, 'disk I/O error');
  await openMap([LAKE], { services });
  await screen.findByText('This could not be loaded');
  stopFailing();
  await pressControl('Try again');

  expect(await findButton(/^West Lake.*Hangzhou/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: '1 city' })).toBeOnTheScreen();
});

test('with online tiles off, the map has only the bundled source', async () => {
  await startAppWithPet({
    url: '/map',
    seed: (store) => updateSettings(store, { onlineTilesEnabled: false }),
  });

  expect(Object.keys((await screen.findByTestId('map')).props.mapStyle.sources)).toEqual(['land']);
});

test('without a network, the land outlines are drawn at every zoom level', async () => {
  const services = createTestServices();
  services.device.useIsOffline.mockReturnValue(true);
  await openMap([LAKE], { services });
  const { layers } = (await screen.findByTestId('map')).props.mapStyle;

  expect(layers.find(({ id }) => id === 'land')).not.toHaveProperty('maxzoom');
});

test('5,000 check-ins mount at most 40 rows and 40 markers', async () => {
  const services = createTestServices();
  await withStore(services, (store) =>
    loadDataset(store, generateDataset(DATASET_SHAPES.onePet, { today: '2026-06-14' })),
  );
  await startApp(services, '/map');
  await pressControl('5,000 check-ins');

  expect(screen.getAllByTestId('check-in-row').length).toBeLessThanOrEqual(40);
  expect(screen.getByTestId('map').children.length).toBeLessThanOrEqual(40);
});
