import { act, screen } from '@testing-library/react-native';

import { pressControl, startAppWithPet } from '../../../test/app';
import { finishExport, settleImages } from '../../../test/images';
import { addPhoto } from '../../../test/store';
import { saveRecord } from '../../data/write';

function openCardWithPhoto() {
  return startAppWithPet({
    url: '/profile-card',
    seed: async (store, pet) => saveRecord(store, 'pets', { ...pet, avatarUri: await addPhoto(store) }),
  });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('a spinner shows and Share and Save are disabled until the photo has loaded', async () => {
  await openCardWithPhoto();
  expect(screen.getByLabelText('Preparing the card')).toBeOnTheScreen();
  expect(getButton('Share')).toBeDisabled();
  expect(getButton('Save')).toBeDisabled();
});

test('Share is enabled once the photo has loaded', async () => {
  await openCardWithPhoto();
  await settleImages();
  expect(getButton('Share')).toBeEnabled();
});

test('a photo that fails to load can be tried again', async () => {
  await openCardWithPhoto();
  await settleImages('error');
  await pressControl('Try again');
  await settleImages();
  expect(getButton('Share')).toBeEnabled();
});

test('a photo that never loads ends in a message', async () => {
  await openCardWithPhoto();
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(screen.getByText('The card could not be prepared')).toBeOnTheScreen();
});

test('a photo that is not on this phone is replaced by the illustration', async () => {
  await startAppWithPet({ url: '/profile-card', pet: { avatarUri: 'photos/absent.jpg' } });
  await settleImages('error');
  expect(getButton('Share')).toBeEnabled();
});

test('a failed capture can be tried again', async () => {
  const { services } = await startAppWithPet({ url: '/profile-card' });
  services.viewCapture.captureView.mockRejectedValueOnce(new Error('capture failed'));
  await pressControl('Share');
  await finishExport();
  await pressControl('Try again');
  await finishExport();
  expect(services.sharing.shareFiles).toHaveBeenCalledTimes(1);
});

test('the card shows no phone or microchip number', async () => {
  await startAppWithPet({ url: '/profile-card', pet: { vetPhone: '555 0142', microchipNumber: '555 9000' } });
  expect(screen.getByText('Mochi')).toBeOnTheScreen();
  expect(screen.queryByText(/555/)).toBeNull();
});
