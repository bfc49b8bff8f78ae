import { screen } from '@testing-library/react-native';

import { pressControl, startApp, startAppWithPet, withStore } from '../../../test/app';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';

async function startWithFailingOpen() {
  const services = createTestServices();
  await withStore(services, addPet);
  jest
    .spyOn(services.databaseDriver, 'open')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await startApp(services);
}

test('a database that fails to open gets an error screen', async () => {
  await startWithFailingOpen();
  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
});

test('Try again opens the same records after a failed open', async () => {
  await startWithFailingOpen();
  await pressControl('Try again');
  expect(await screen.findByRole('button', { name: 'Switch pet. Showing Mochi' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = createTestServices();
  await withStore(services, (store) =>
    store.database.read((session) => session.connection.execute('PRAGMA user_version = 999')),
  );
  await startApp(services);
  expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
});

test('a render error gets the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices();
  services.DatePicker = () => {
    throw new Error('render failure');
  };
  await startApp(services, '/pets/edit');
  await pressControl(/^Born/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test.each(['/unknown', '/pets/profile?id=deleted', '/pets/edit?id=deleted'])(
  '%s leads back to Home',
  async (url) => {
    const { app } = await startAppWithPet({ url });
    await pressControl('Go to Home');
    expect(app.getPathname()).toBe('/');
  },
);

test('a link that needs a pet lands on the first run when there is none', async () => {
  await startApp(createTestServices(), '/settings');
  expect(await screen.findByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen();
});

test('the Android back button closes a sheet', async () => {
  const { services } = await startAppWithPet();
  await pressControl('Switch pet. Showing Mochi');
  services.device.pressBackButton();
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
