import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  pressControl,
  restartApp,
  startApp,
  startAppWithPet,
  withStore,
} from '../../../../test/app';
import { addCase } from '../../../../test/illness';
import { findRow } from '../../../data/repositories/records';
import { commitWrite } from '../../../data/write';

const NEW_CASE_URL = '/illness/edit';
const STORED_CASE_URL = '/illness/edit?id=ear';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function startWithStoredCase() {
  return startAppWithPet({
    url: STORED_CASE_URL,
    seed: (store, pet) => addCase(store, pet, { id: 'ear', notes: 'Left ear' }),
  });
}

test('a draft is stored during continuous typing', async () => {
  const { services } = await startAppWithPet({ url: NEW_CASE_URL });
  for (const text of ['S', 'So', 'Sor', 'Sore', 'Sore ', 'Sore p', 'Sore pa', 'Sore paw']) {
    await enterText('Notes', text);
    await advanceTime(100);
  }
  await restartApp(services, NEW_CASE_URL);
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(/^Sore/);
});

test('the draft of a new record keeps the date on which it was started', async () => {
  const { services } = await startAppWithPet({ url: NEW_CASE_URL });
  await enterText('Notes', 'Sore paw');
  await advanceTime(1_000);
  services.clock.setNow('2026-06-20T10:00');
  await restartApp(services, NEW_CASE_URL);
  expect(await screen.findByRole('button', { name: /14 June/ })).toBeOnTheScreen();
});

test('a restored draft does not revert a later change to another field of its record', async () => {
  const { services } = await startWithStoredCase();
  await enterText('Notes', 'Both ears');
  await advanceTime(1_000);
  await screen.unmount();
  const recovery = { status: 'recovered', recoveredOn: '2026-06-01' };
  await withStore(services, (store) =>
    commitWrite(store, (writer) => writer.update('illnessCases', 'ear', recovery)),
  );

  await startApp(services, STORED_CASE_URL);
  await pressControl('Save');

  const savedCase = await withStore(services, (store) =>
    store.database.read((session) => findRow(session, 'illnessCases', 'ear')),
  );
  expect(savedCase).toMatchObject({ ...recovery, notes: 'Both ears' });
});

test('an edit that is typed back leaves no draft', async () => {
  const { services } = await startWithStoredCase();
  for (const text of ['Both ears', 'Left ear']) {
    await enterText('Notes', text);
    await advanceTime(1_000);
  }
  await restartApp(services, STORED_CASE_URL);
  await screen.findByLabelText('Notes');
  expect(screen.queryByText(/We kept what you were writing/)).toBeNull();
});
