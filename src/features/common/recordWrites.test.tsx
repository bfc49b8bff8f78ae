import { act, fireEvent, screen } from '@testing-library/react-native';

import { failQueries, pressControl, startAppWithPet, waitUntilIdle } from '../../../test/app';
import { createTestServices } from '../../../test/testServices';
import { saveRecord } from '../../data/write';

function startWithExpense(services = createTestServices()) {
  return startAppWithPet({
    services,
    url: '/expenses',
    seed: (store, pet) =>
      saveRecord(store, 'expenses', {
        petId: pet.id,
        date: '2026-06-01',
        category: 'food',
        amountCents: 500,
      }),
  });
}

/** Returns `pauseTransactions`, which holds every transaction until the function that it returns is called. */
function createTransactionPause(services) {
  let pause = Promise.resolve();
  const { open } = services.databaseDriver;
  services.databaseDriver.open = async (name) => {
    const connection = await open(name);
    return { ...connection, execute: (script) => pause.then(() => connection.execute(script)) };
  };
  return function pauseTransactions() {
    const { promise, resolve } = Promise.withResolvers();
    pause = promise;
    return async () => {
      await act(async () => resolve());
      await waitUntilIdle();
    };
  };
}

async function startWithPausedWrites() {
  const services = createTestServices();
  const pauseTransactions = createTransactionPause(services);
  await startWithExpense(services);
  return pauseTransactions;
}

async function deleteExpenseRow() {
  const row = await screen.findByRole('button', { name: /^Food/ });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('Undo restores a record whose row was deleted twice', async () => {
  const pauseTransactions = await startWithPausedWrites();
  const resumeTransactions = pauseTransactions();
  await deleteExpenseRow();
  await deleteExpenseRow();
  await resumeTransactions();
  await pressControl('Undo');
  expect(await screen.findByLabelText('Total $5.00')).toBeOnTheScreen();
});

test('a form ignores Save while its Delete is running', async () => {
  const pauseTransactions = await startWithPausedWrites();
  await pressControl(/^Food/);
  const resumeTransactions = pauseTransactions();
  await pressControl('Delete');
  await pressControl('Save');
  await resumeTransactions();
  expect(await screen.findByLabelText('Total $0.00')).toBeOnTheScreen();
});

test('a failed Undo can be repeated', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(services, /^INSERT INTO expenses (?!.*ON CONFLICT)/s);
  await startWithExpense(services);
  await deleteExpenseRow();
  await pressControl('Undo');
  await screen.findByText(/out of storage/);
  stopFailing();
  await pressControl('Undo');
  expect(await screen.findByLabelText('Total $5.00')).toBeOnTheScreen();
});

test('closing a form asks first while a photo is being stored', async () => {
  const services = createTestServices();
  jest.spyOn(services.imageResizer, 'resizeImage').mockReturnValue(new Promise(() => undefined));
  await startAppWithPet({ services, pet: { id: 'mochi' }, url: '/pets/edit?id=mochi' });
  await pressControl('Camera');
  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
