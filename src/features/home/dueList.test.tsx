import { screen } from '@testing-library/react-native';

import { failQueries, pressControl, startAppWithPet } from '../../../test/app';
import { addPet } from '../../../test/store';
import { createTestServices } from '../../../test/testServices';
import { saveRecord } from '../../data/write';

function startWithSecondPetDueOn(nextDueOn, petFields = {}) {
  return startAppWithPet({
    async seed(store) {
      const { id } = await addPet(store, { name: 'Tofu', species: 'cat', ...petFields });
      await saveRecord(store, 'vaccineDoses', {
        petId: id,
        presetKey: 'rabies',
        givenOn: '2025-06-01',
        nextDueOn,
      });
    },
  });
}

test('the list is hidden when nothing is due today', async () => {
  await startWithSecondPetDueOn('2026-06-15');
  expect(screen.queryByText('To do today')).toBeNull();
});

test('another pet’s due vaccine is completed in place', async () => {
  await startWithSecondPetDueOn('2026-06-14');
  await pressControl(/^Given today/);
  expect(screen.queryByText('To do today')).toBeNull();
});

test('an archived pet has nothing due', async () => {
  await startWithSecondPetDueOn('2026-06-01', { archivedOn: '2026-01-01', archiveReason: 'rehomed' });
  expect(screen.queryByText('To do today')).toBeNull();
});

test('the switcher marks only the pet that has something overdue', async () => {
  await startWithSecondPetDueOn('2026-06-13');
  await pressControl('Switch pet. Showing Mochi');
  expect(screen.getByRole('radio', { name: /Overdue/ })).toHaveTextContent(/^Tofu/);
});

test('a failed query is reported instead of hiding the list', async () => {
  const services = createTestServices();
  failQueries(services, /SELECT[^]*vaccineDoses/i, 'disk I/O error');
  await startAppWithPet({ services });
  expect(screen.getByText(/What is due today could not be loaded/)).toBeOnTheScreen();
});

test('one Try again reloads both the vaccines and the medications', async () => {
  const services = createTestServices();
  const stopFailing = failQueries(
    services,
    /SELECT[^]*(vaccineDoses|medicationSchedules)/i,
    'disk I/O error',
  );
  await startAppWithPet({ services });
  stopFailing();
  await pressControl('Try again');
  expect(screen.queryByText(/What is due today could not be loaded/)).toBeNull();
});
