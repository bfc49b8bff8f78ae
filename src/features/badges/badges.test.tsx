import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  failQueries,
  moveToForeground,
  pickValue,
  pressControl,
  restartApp,
  startApp,
  startAppWithPet,
} from '../../../test/app';
import { addCheckIn } from '../../../test/checkIns';
import { createTestServices } from '../../../test/testServices';
import { BADGE_KEYS } from '../../domain/schemas';
import { MEDAL_DESIGNS } from '../common/medalDesigns';

const CELEBRATION = / earned /;

async function unlockStoryteller() {
  const app = await startAppWithPet({ url: '/diary' });
  await pressControl('Add diary entry');
  await enterText('Title', 'A very good stick');
  await pressControl('Save');
  return app;
}

test('every medal has its own icon', () => {
  expect(new Set(BADGE_KEYS.map((key) => MEDAL_DESIGNS[key].icon)).size).toBe(17);
});

test('Home’s card counts the unlocked badges', async () => {
  await startAppWithPet({ seed: (store, pet) => addCheckIn(store, pet.id) });
  expect(await screen.findByRole('button', { name: /^Badges/ })).toHaveTextContent(/2 \/ 17/);
});

test('Home’s card opens a grid of 17 badges', async () => {
  await startAppWithPet();
  await pressControl(/^Badges/);
  expect(await screen.findAllByRole('button', { name: /locked$/ })).toHaveLength(17);
});

test('Home’s card reports a failed query', async () => {
  const services = createTestServices();
  failQueries(services, /SELECT badgeKey, unlockedAt/);
  await startAppWithPet({ services });
  expect(await screen.findByRole('button', { name: /^Badges/ })).toHaveTextContent(/could not be loaded/);
});

test('opening Home’s card reloads it after a failed query', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(services, /SELECT badgeKey, unlockedAt/);
  await startAppWithPet({ services });
  stopFailing();
  await pressControl(/^Badges.*could not be loaded/);
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /^Badges/ })).toHaveTextContent(/1 \/ 17/);
});

test('an unlocked badge shows its date', async () => {
  await startAppWithPet({ url: '/badges' });
  await pressControl('First steps 14 Jun 2026, unlocked');
  expect(screen.getByText('Unlocked on 14 June 2026')).toBeOnTheScreen();
});

test('a locked badge shows its condition and progress', async () => {
  await startAppWithPet({
    url: '/badges',
    seed: (store, pet) => addCheckIn(store, pet.id, { favorite: true }),
  });
  await pressControl(/^Collector/);
  expect(screen.getByText('Mark 10 places as favourites')).toBeOnTheScreen();
  expect(screen.getByText('1 of 10 favourites')).toBeOnTheScreen();
});

test('Anniversary unlocks on a date change without a save', async () => {
  const { services } = await startAppWithPet({ url: '/badges', pet: { arrivalDate: '2025-06-16' } });
  expect(
    await screen.findByRole('button', { name: 'Anniversary 364 of 365 days, locked' }),
  ).toBeOnTheScreen();
  services.clock.setNow('2026-06-15T00:00');
  await act(() => jest.advanceTimersByTimeAsync(14 * 60 * 60 * 1000));
  expect(await screen.findByRole('button', { name: 'Anniversary 15 Jun 2026, unlocked' })).toBeOnTheScreen();
});

test('a celebration names the pet and the badge', async () => {
  await unlockStoryteller();
  expect(screen.getByText('Mochi earned a badge')).toBeOnTheScreen();
  expect(screen.getByText('Storyteller')).toBeOnTheScreen();
});

test('the next action works during a celebration', async () => {
  await unlockStoryteller();
  await pressControl('Add diary entry');
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.getByText(CELEBRATION)).toBeOnTheScreen();
});

test('a celebration ends by itself and does not return on foreground', async () => {
  const { services } = await unlockStoryteller();
  await act(() => jest.advanceTimersByTimeAsync(4_000));
  await moveToForeground(services);
  expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
});

test('a celebration does not return after a restart', async () => {
  const { services } = await unlockStoryteller();
  await restartApp(services);
  expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
});

test('several unlocks share one celebration', async () => {
  await startApp();
  await pressControl('Add your first pet');
  await enterText('Name', 'Tofu');
  await pickValue('Came home', '2024-01-01');
  await pressControl('Save');
  expect(screen.getByText(CELEBRATION)).toHaveTextContent('Tofu earned 2 badges');
  expect(screen.getByText('First steps, Anniversary')).toBeOnTheScreen();
});
