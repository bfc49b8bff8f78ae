import { act, screen } from '@testing-library/react-native';

import { moveToForeground, pressControl, startAppWithPet, waitUntilIdle } from '../../../test/app';
import { addCheckIn } from '../../../test/checkIns';
import { createTestServices } from '../../../test/testServices';
import { saveRecord } from '../../data/write';

function startOn(now, pet) {
  return startAppWithPet({ services: createTestServices({ now }), pet });
}

function getDaysTogetherCard() {
  return screen.getByRole('button', { name: /days? together/ });
}

test('acceptance 2: arrival on 2024-01-01 gives 10 days together on 2024-01-10', async () => {
  await startOn('2024-01-10T12:00', { arrivalDate: '2024-01-01' });
  expect(getDaysTogetherCard()).toHaveTextContent(/^10days together/);
});

test('a daylight-saving change does not shorten the days together', async () => {
  await startOn('2026-03-10T00:00', { arrivalDate: '2026-03-01' });
  expect(getDaysTogetherCard()).toHaveTextContent(/^10days together/);
});

test('days together count from the birth date when there is no arrival date', async () => {
  await startOn('2024-01-10T12:00', { birthDate: '2024-01-06' });
  expect(getDaysTogetherCard()).toHaveTextContent(/^5days together/);
});

test('"Add arrival date" opens the form of a pet without dates', async () => {
  await startAppWithPet();
  await pressControl(/^Add arrival date/);
  expect(screen.getByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
});

test('days together update at midnight while the app is open', async () => {
  const { services } = await startOn('2024-01-10T23:59:50', { arrivalDate: '2024-01-01' });
  services.clock.setNow('2024-01-11T00:00');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await waitUntilIdle();
  expect(getDaysTogetherCard()).toHaveTextContent(/^11days together/);
});

test('days together update when the app becomes active', async () => {
  const { services } = await startOn('2024-01-10T12:00', { arrivalDate: '2024-01-01' });
  services.clock.setNow('2024-01-20T08:00');
  await moveToForeground(services);
  expect(getDaysTogetherCard()).toHaveTextContent(/^20days together/);
});

test('days together end on the archive date', async () => {
  await startOn('2026-06-14T12:00', {
    arrivalDate: '2024-01-01',
    archivedOn: '2024-01-10',
    archiveReason: 'rehomed',
  });
  expect(getDaysTogetherCard()).toHaveTextContent(/^10days together/);
});

test.each([
  ['Vaccines', '/health'],
  ['Month spend', '/expenses'],
  ['Cities', '/map'],
  ['Badges', '/badges'],
  ['Diary', '/diary'],
  ['Memoir', '/memoir'],
  ['Timeline', '/timeline'],
  ['Profile card', '/profile-card'],
])('%s opens %s', async (title, expectedPath) => {
  const { app } = await startAppWithPet();
  await pressControl(new RegExp(`^${title}`));
  expect(app.getPathname()).toBe(expectedPath);
});

test.each([
  ['2026-01-31T12:00', '2025-03-01T12:00:00.000Z', 2025],
  ['2026-02-01T12:00', '2025-03-01T12:00:00.000Z', 2026],
  ['2026-01-31T12:00', '2026-01-02T12:00:00.000Z', 2026],
])('on %s, the Memoir shortcut of a pet added on %s opens %i', async (now, createdAt, expectedYear) => {
  await startOn(now, { createdAt });
  await pressControl(new RegExp(`^Memoir.*${expectedYear}`));
  expect(screen.getByRole('button', { name: `${expectedYear}, change year` })).toBeOnTheScreen();
});

test('the Cities card names the latest city', async () => {
  await startAppWithPet({ seed: (store, pet) => addCheckIn(store, pet.id, { city: 'Ningbo' }) });
  expect(await screen.findByRole('button', { name: /^Cities/ })).toHaveTextContent(/Latest: Ningbo/);
});

describe('the Badges card', () => {
  function findBadgesCard() {
    return screen.findByRole('button', { name: /^Badges/ });
  }

  test('gives a new pet the condition of the next badge', async () => {
    await startAppWithPet({ pet: { arrivalDate: '2026-06-01' } });
    expect(await findBadgesCard()).toHaveTextContent(/Next: ProtectorLog a vaccine$/);
  });

  test('prefers a badge that is nearly earned', async () => {
    await startAppWithPet({ seed: (store, pet) => addCheckIn(store, pet.id, { city: 'Ningbo' }) });
    expect(await findBadgesCard()).toHaveTextContent(/Next: City hopper1 city to go$/);
  });

  test('does not suggest an illness', async () => {
    const dose = { presetKey: 'rabies', givenOn: '2026-06-01', nextDueOn: '2027-06-01' };
    await startAppWithPet({
      seed: (store, pet) => saveRecord(store, 'vaccineDoses', { ...dose, petId: pet.id }),
    });
    expect(await findBadgesCard()).toHaveTextContent(/Next: Explorer/);
  });

  test('shows the latest badge of an archived pet', async () => {
    await startAppWithPet({ pet: { archivedOn: '2026-06-01', archiveReason: 'rehomed' } });
    expect(await findBadgesCard()).toHaveTextContent(/Latest: First steps/);
  });
});
