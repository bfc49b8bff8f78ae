import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  pickValue,
  pressControl,
  restartApp,
  startAppWithPet,
  waitUntilIdle,
  withStore,
} from '../../../../test/app';
import { addCheckIn } from '../../../../test/checkIns';
import { createPickResult, createTestServices } from '../../../../test/testServices';
import { checkInsQuery } from '../../../data/repositories/checkIns';

const FORM_URL = '/check-ins/edit';

async function openForm({ services = createTestServices(), url = FORM_URL, seed = undefined } = {}) {
  const { pet } = await startAppWithPet({ services, url, seed });
  await screen.findByLabelText('Place name');
  const listCheckIns = () =>
    withStore(services, (store) =>
      store.database.read((session) => checkInsQuery.run(session, { petId: pet.id }, null)),
    );
  return { services, listCheckIns };
}

async function openNamedForm(options = {}) {
  const form = await openForm(options);
  await enterText('Place name', 'Su Causeway');
  return form;
}

async function addPhotos(services, count, metadata = {}) {
  services.photoPicker.pickPhotos.mockResolvedValueOnce(createPickResult(count, metadata));
  await pressControl('Library');
  await screen.findByRole('button', { name: `Open photo ${count} of ${count}` });
  await waitUntilIdle();
}

function expectValue(label, value) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
}

test('every field is saved', async () => {
  const { services, listCheckIns } = await openForm();
  await enterText('Place name', ' Songlan beach ');
  await enterText('City', 'Little Snoring');
  await addPhotos(services, 1);
  await pressControl('Beach', 'radio');
  await enterText('Coordinates', `29°30'N 122°E`);
  await pickValue('Date', '2026-06-07');
  await pressControl('Favourite', 'switch');
  await enterText('Description', 'Barked at every wave.');
  await pressControl('Save');

  expect(await listCheckIns()).toMatchObject([
    {
      placeName: 'Songlan beach',
      city: 'Little Snoring',
      photoUris: [expect.any(String)],
      placeType: 'beach',
      lat: 29.5,
      lng: 122,
      date: '2026-06-07',
      favorite: true,
      description: 'Barked at every wave.',
    },
  ]);
});

test('acceptance 7: a tenth photo is blocked with "Up to 9 photos"', async () => {
  const { services } = await openForm();
  await addPhotos(services, 9);
  await pressControl('Library');

  expect(screen.getByRole('alert')).toHaveTextContent('Up to 9 photos');
  expect(services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('button', { name: /^Open photo/ })).toHaveLength(9);
});

test.each([
  ['Place name', ' ', 'This is needed'],
  ['Coordinates', '120.1, 30.2', 'Latitude must be from −90 to 90'],
  ['Description', '🐾'.repeat(1001), /^Up to 1,?000 characters$/],
])('an invalid %s is refused', async (label, text, message) => {
  const { listCheckIns } = await openNamedForm();
  await enterText(label, text);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await listCheckIns()).toEqual([]);
});

test('an edit keeps the stored precision of unchanged coordinates', async () => {
  const stored = { id: 'lake', lat: 30.123456789, lng: 120.987654321 };
  const { listCheckIns } = await openNamedForm({
    url: `${FORM_URL}?id=lake`,
    seed: (store, pet) => addCheckIn(store, pet.id, stored),
  });
  await pressControl('Save');

  expect(await listCheckIns()).toMatchObject([{ ...stored, placeName: 'Su Causeway' }]);
});

test('the draft, with its photo, is restored after a restart', async () => {
  const { services } = await openNamedForm();
  await addPhotos(services, 1);
  await act(() => jest.advanceTimersByTimeAsync(500));
  await restartApp(services, FORM_URL);

  expect(await screen.findByDisplayValue('Su Causeway')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('a restored draft takes the position of a new long press', async () => {
  const { services } = await openNamedForm();
  await enterText('Coordinates', '30.25, 120.16');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await restartApp(services, `${FORM_URL}?coordinates=29.43,121.96`);
  await screen.findByDisplayValue('Su Causeway');

  expectValue('Coordinates', '29.43,121.96');
});

describe('coordinates', () => {
  test('come from a picked city', async () => {
    await openForm();
    await enterText('City', 'hangz');
    await pressControl('Hangzhou · Zhejiang, China');

    expectValue('City', 'Hangzhou');
    expectValue('Coordinates', '30.29, 120.16');
  });

  test('follow a corrected city', async () => {
    await openForm();
    await enterText('City', 'hangz');
    await pressControl('Hangzhou · Zhejiang, China');
    await enterText('City', 'ningb');
    await pressControl('Ningbo · Zhejiang, China');

    expectValue('Coordinates', '29.88, 121.55');
  });

  test('that the owner typed are not replaced by a picked city', async () => {
    await openForm();
    await enterText('Coordinates', '30.25, 120.14');
    await pressControl('Hangzhou · Zhejiang, China');

    expectValue('Coordinates', '30.25, 120.14');
  });

  test('are not requested when the form opens', async () => {
    const { services } = await openForm();

    expect(services.location.getCurrentLocation).not.toHaveBeenCalled();
  });

  test('come from the current location', async () => {
    await openForm();
    await pressControl('Current location');

    expectValue('Coordinates', '30.25, 120.16');
  });

  test('come from the centre of the picker map', async () => {
    await openForm();
    await pressControl('Choose on map');
    await fireEvent(screen.getByTestId('map'), 'cameraChange', {
      center: { lat: -17.123456, lng: 181 },
      zoom: 9,
    });
    await pressControl('Use this position');

    expectValue('Coordinates', '-17.12346, -179');
  });
});

describe("a photo's date and position", () => {
  const metadata = { takenOn: '2024-08-03', coordinates: { lat: 29.4, lng: 121.9 } };

  test.each([
    ['Use date and position', { date: '2024-08-03', lat: 29.4, lng: 121.9 }],
    ['Use date', { date: '2024-08-03', lat: null }],
    ['No thanks', { date: '2026-06-14', lat: null }],
  ])('are offered, and "%s" saves %j', async (choice, expected) => {
    const { services, listCheckIns } = await openNamedForm();
    await addPhotos(services, 1, metadata);
    await pressControl(choice);
    await pressControl('Save');

    expect(await listCheckIns()).toMatchObject([expected]);
  });

  test('are not offered for a date in the future', async () => {
    const { services } = await openForm();
    await addPhotos(services, 1, { takenOn: '2030-01-01' });

    expect(screen.queryByText(/This photo/)).toBeNull();
  });
});

describe('a failure keeps the input', () => {
  test.each([
    ['denied', /Location access is off/],
    ['unavailable', /Your location could not be found/],
  ])('when the location is %s', async (status, message) => {
    const { services } = await openNamedForm();
    services.location.getCurrentLocation.mockResolvedValue({ status });
    await pressControl('Current location');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expectValue('Place name', 'Su Causeway');
  });

  test.each([
    ['Camera', /Camera access is off/],
    ['Library', /Photo access is off/],
  ])('when access to the %s is denied', async (source, message) => {
    const { services } = await openNamedForm();
    services.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressControl(source);
    await pressControl('Open settings');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.device.openSystemSettings).toHaveBeenCalled();
    expectValue('Place name', 'Su Causeway');
  });

  test('when an image is unreadable', async () => {
    const { services } = await openNamedForm();
    await addPhotos(services, 1);
    jest.spyOn(services.imageResizer, 'resizeImage').mockRejectedValue(new Error('Unsupported image format'));
    await pressControl('Library');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That image could not be read/);
    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
    expectValue('Place name', 'Su Causeway');
  });

  test('when the disk is full, and Save works once space is freed', async () => {
    const services = createTestServices();
    const freeSpace = failQueries(services, /^INSERT INTO checkIns/);
    const { listCheckIns } = await openNamedForm({ services });
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    freeSpace();
    await pressControl('Save');

    expect(await listCheckIns()).toMatchObject([{ placeName: 'Su Causeway' }]);
  });
});
