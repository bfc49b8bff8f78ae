import { screen } from '@testing-library/react-native';

import { pressControl, startAppWithPet } from '../../../test/app';

function openViewer(index = 0) {
  return startAppWithPet({ url: `/photos?uris=photos/a.jpg,photos/b.jpg&index=${index}` });
}

test('the last photo has no next one', async () => {
  await openViewer(1);
  expect(await screen.findByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('Previous photo shows the one before', async () => {
  await openViewer(1);
  await pressControl('Previous photo');
  expect(screen.getByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});

test('the buttons zoom to the limit and back', async () => {
  await openViewer();
  await pressControl('Zoom in');
  await pressControl('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  await pressControl('Zoom out');
  await pressControl('Zoom out');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

test('the next photo is shown without zoom', async () => {
  await openViewer();
  await pressControl('Zoom in');
  await pressControl('Next photo');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

test.each(['', 'photos/../records.db', 'photos/a.jpg,/etc/b.jpg'])(
  'the URIs "%s" are refused',
  async (uris) => {
    await startAppWithPet({ url: `/photos?uris=${encodeURIComponent(uris)}` });
    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  },
);

test('an index past the end shows the last photo', async () => {
  await openViewer(7);
  expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
