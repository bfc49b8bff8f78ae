import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createQueryPause,
  enterText,
  failQueries,
  pickValue,
  pressControl,
  restartApp,
  startApp,
  startAppWithPet,
  withStore,
} from '../../../test/app';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { petsQuery } from '../../data/repositories/pets';
import { saveRecord } from '../../data/write';

function listPets(services) {
  return withStore(services, (store) => store.database.read((session) => petsQuery.run(session, null)));
}

async function openNewPetForm(services = createTestServices()) {
  await startApp(services);
  await pressControl('Add your first pet');
  return services;
}

test('acceptance 1: a fresh install asks for the first pet and has no records', async () => {
  const services = createTestServices();
  await startApp(services);
  expect(await screen.findByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen();
  expect(await listPets(services)).toEqual([]);
});

test('a saved pet is on Home after a restart', async () => {
  const services = await openNewPetForm();
  await enterText('Name', ' Mochi ');
  await pressControl('Save');
  await restartApp(services);
  expect(await screen.findByRole('button', { name: 'Switch pet. Showing Mochi' })).toBeOnTheScreen();
});

test('the first pet’s form stays open until Home can replace the first-run screen', async () => {
  const services = createTestServices();
  const pauseQueries = createQueryPause(services, /FROM pets ORDER BY/);
  await openNewPetForm(services);
  await enterText('Name', 'Mochi');
  const resumeQueries = pauseQueries();
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Add a pet' })).toBeOnTheScreen();
  resumeQueries();
  expect(await screen.findByRole('button', { name: 'Switch pet. Showing Mochi' })).toBeOnTheScreen();
});

test('another pet starts with the species of the newest one', async () => {
  await startAppWithPet({ url: '/pets/edit', pet: { species: 'cat' } });
  expect(screen.getByRole('radio', { name: 'Cat' })).toBeChecked();
});

test('a pet needs a name', async () => {
  await openNewPetForm();
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('This is needed');
});

test('an arrival before birth is rejected', async () => {
  await openNewPetForm();
  await enterText('Name', 'Mochi');
  await pickValue('Born', '2024-02-01');
  await pickValue('Came home', '2024-01-01');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('The arrival date cannot be before the birth date');
});

test('a future date is rejected', async () => {
  await openNewPetForm();
  await enterText('Name', 'Mochi');
  await pickValue('Came home', '2026-06-15');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier day');
});

test('an empty date can be set to today without a change in the picker', async () => {
  await openNewPetForm();
  await pressControl('Came home, Not set');
  await pressControl('Today');
  expect(screen.getByRole('button', { name: 'Came home, Today' })).toBeOnTheScreen();
});

test('a failed save keeps the input and can be repeated', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(services, /INSERT INTO pets/);
  await openNewPetForm(services);
  await enterText('Name', 'Mochi');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  stopFailing();
  await pressControl('Save');
  expect(await listPets(services)).toMatchObject([{ name: 'Mochi' }]);
});

test('closing a changed form asks first', async () => {
  await openNewPetForm();
  await enterText('Name', 'Mochi');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochi');
});

test('discarding a changed form closes it', async () => {
  await openNewPetForm();
  await enterText('Name', 'Mochi');
  await pressControl('Close');
  await pressControl('Discard');
  expect(screen.getByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen();
});

test.each([
  ['dog', 1],
  ['cat', 0],
])(
  "when a dog shares the phone with a %s, a tab shows the dog's name %i times",
  async (species, nameCount) => {
    await startAppWithPet({ url: '/expenses', seed: (store) => addPet(store, { name: 'Tofu', species }) });
    await screen.findByRole('button', { name: 'Switch pet. Showing Mochi' });
    expect(screen.queryAllByText('Mochi')).toHaveLength(nameCount);
  },
);

test('the switcher remembers its choice across a restart', async () => {
  const { services } = await startAppWithPet({
    seed: (store) => addPet(store, { name: 'Tofu', species: 'cat' }),
  });
  await pressControl('Switch pet. Showing Mochi');
  await pressControl(/Tofu/, 'radio');
  await restartApp(services);
  expect(await screen.findByRole('button', { name: 'Switch pet. Showing Tofu' })).toBeOnTheScreen();
});

test('the delete confirmation says how many records go with the pet', async () => {
  await startAppWithPet({
    pet: { id: 'mochi' },
    url: '/pets/edit?id=mochi',
    seed: (store) => saveRecord(store, 'weightEntries', { petId: 'mochi', date: '2026-06-01', kg: 9 }),
  });
  await pressControl('Delete');
  expect(screen.getByText(/^1 record goes with Mochi/)).toBeOnTheScreen();
});

test('deleting the last pet returns to the first run', async () => {
  await startAppWithPet({ pet: { id: 'mochi' }, url: '/pets/edit?id=mochi' });
  await pressControl('Delete');
  await pressControl('Delete for good');
  expect(await screen.findByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen();
});

test('deleting the last pet from its profile leaves no screen to go back to', async () => {
  await startAppWithPet();
  await pressControl(/profile/);
  await pressControl('Edit');
  await pressControl('Delete');
  await pressControl('Delete for good');
  await screen.findByRole('button', { name: 'Add your first pet' });
  expect(router.canGoBack()).toBe(false);
});

test('the form of the last pet renders between its deletion and the navigation', async () => {
  await startAppWithPet({ pet: { id: 'mochi' }, url: '/pets/edit?id=mochi' });
  jest.spyOn(router, 'back').mockImplementationOnce(() => undefined);
  await pressControl('Delete');
  await pressControl('Delete for good');
  expect(screen.getByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
});

test('a cancelled delete leaves the form able to save', async () => {
  const { services } = await startAppWithPet({ pet: { id: 'mochi' }, url: '/pets/edit?id=mochi' });
  await pressControl('Delete');
  await pressControl('Cancel');
  await enterText('Name', 'Tofu');
  await pressControl('Save');
  expect(await listPets(services)).toMatchObject([{ name: 'Tofu' }]);
});
