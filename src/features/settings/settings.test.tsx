import { screen } from '@testing-library/react-native';

import { pressControl, restartApp, startAppWithPet } from '../../../test/app';
import { createTestServices } from '../../../test/testServices';
import { dependencies } from '../../../package.json';
import licenses from './licenses.generated.json';

test('the lead time is 3 days by default', async () => {
  await startAppWithPet({ url: '/settings' });
  expect(screen.getByRole('radio', { name: '3 days' })).toBeChecked();
});

test('a setting survives a restart', async () => {
  const { services } = await startAppWithPet({ url: '/settings' });
  await pressControl('lb', 'radio');
  await restartApp(services, '/settings');
  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});

test('the stored currency does not follow the device to another region', async () => {
  const { services } = await startAppWithPet({ url: '/settings' });
  services.device.getLocale = () => ({ languageTag: 'en-GB', currency: 'EUR', decimalSeparator: ',' });
  await restartApp(services, '/settings');
  expect(screen.getByText('USD · US Dollar')).toBeOnTheScreen();
});

test('changing the currency first says that amounts are not converted', async () => {
  await startAppWithPet({ url: '/settings' });
  await pressControl(/^Currency/);
  await pressControl('EUR · Euro', 'radio');
  expect(
    screen.getByText('Amounts are not converted. An expense of $100.00 will read €100.00.'),
  ).toBeOnTheScreen();
});

test('a confirmed currency is stored', async () => {
  await startAppWithPet({ url: '/settings' });
  await pressControl(/^Currency/);
  await pressControl('EUR · Euro', 'radio');
  await pressControl('Change currency');
  expect(screen.getByRole('button', { name: /^Currency/ })).toHaveTextContent(/EUR/);
});

test('the language follows a Chinese device', async () => {
  await startAppWithPet({
    services: createTestServices({ locale: { languageTag: 'zh-Hans-CN' } }),
    url: '/settings',
  });
  expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('choosing a language applies it at once', async () => {
  await startAppWithPet({ url: '/settings' });
  await pressControl('简体中文', 'radio');
  expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('choosing a theme also applies it to system interface', async () => {
  const { services } = await startAppWithPet({ url: '/settings' });
  await pressControl('Dark', 'radio');
  expect(services.device.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the licence list names every dependency (run npm run licenses:generate)', () => {
  expect(licenses.flatMap((license) => license.packageNames).sort()).toEqual(
    Object.keys(dependencies).sort(),
  );
});

test('a denied notification permission shows as off and leads to the system settings', async () => {
  const services = createTestServices();
  services.notifications.permission = 'denied';
  await startAppWithPet({ services, url: '/settings' });
  await pressControl(/^Notifications.*Off$/);
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});
