import { screen } from '@testing-library/react-native';

import { enterText, pickValue, pressControl, startAppWithPet } from '../../../test/app';

function openProfile(pet = {}) {
  return startAppWithPet({
    pet: { id: 'mochi', arrivalDate: '2023-06-15', ...pet },
    url: '/pets/profile?id=mochi',
  });
}

test('identity fields saved in the form show on the profile', async () => {
  await openProfile();
  await pressControl('Edit');
  await enterText('Microchip number', '900 1234 5678 9012');
  await enterText('Allergies', 'Chicken');
  await pressControl('Save');
  expect(screen.getByText('900 1234 5678 9012')).toBeOnTheScreen();
  expect(screen.getByText('Chicken')).toBeOnTheScreen();
});

test('tapping the vet’s phone dials its digits', async () => {
  const { services } = await openProfile({ vetPhone: '(312) 555-0142' });
  await pressControl(/^Call/);
  expect(services.device.dialPhoneNumber).toHaveBeenCalledWith('3125550142');
});

test('a phone number without digits is rejected', async () => {
  await openProfile();
  await pressControl('Edit');
  await enterText('Vet’s phone', 'ask at the desk');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a phone number/);
});

test('a pet can be marked as passed away', async () => {
  await openProfile();
  await pressControl(/^Passed away or rehomed/);
  await pickValue('Last day together', '2026-06-01');
  await pressControl('Save');
  expect(screen.getByText('In loving memory')).toBeOnTheScreen();
});

test('the last day cannot be before the arrival', async () => {
  await openProfile();
  await pressControl(/^Passed away or rehomed/);
  await pickValue('Last day together', '2023-06-14');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/after your time together began/);
});

test.each(['Born', 'Came home'])('%s cannot be moved past the last day together', async (label) => {
  await openProfile({ arrivalDate: null, archivedOn: '2026-06-01', archiveReason: 'rehomed' });
  await pressControl('Edit');
  await pickValue(label, '2026-06-02');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('This cannot be after your last day together');
});

test('remembrance can be undone', async () => {
  await openProfile({ archivedOn: '2026-06-01', archiveReason: 'rehomed' });
  await pressControl('Mochi is still with us');
  expect(screen.queryByText('In a new home')).toBeNull();
});

test('editing an archived pet keeps it archived', async () => {
  await openProfile({ archivedOn: '2026-06-01', archiveReason: 'rehomed' });
  await pressControl('Edit');
  await enterText('Name', 'Momo');
  await pressControl('Save');
  expect(screen.getByText('In a new home')).toBeOnTheScreen();
});

test('the delete confirmation offers remembrance instead', async () => {
  await openProfile();
  await pressControl('Edit');
  await pressControl('Delete');
  await pressControl('Keep the memories instead');
  expect(screen.getByText('Mochi’s book stays with you')).toBeOnTheScreen();
});

test('deleting a pet clears the map’s tile cache', async () => {
  const { services } = await openProfile();
  await pressControl('Edit');
  await pressControl('Delete');
  await pressControl('Delete for good');
  expect(services.mapTileCache.clearTiles).toHaveBeenCalledTimes(1);
});

test('deleting the last pet from its profile returns to the first run', async () => {
  await openProfile();
  await pressControl('Edit');
  await pressControl('Delete');
  await pressControl('Delete for good');
  expect(await screen.findByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen();
});
