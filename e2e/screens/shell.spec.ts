import { test } from '../preview';

test('database that fails to open', async ({ preview }) => {
  await preview.open('/', { faults: 'databaseOpen' });
  await preview.capture('database-error');
});

test('unknown route', async ({ preview }) => {
  await preview.open('/unknown', { dataset: 'emptyPet' });
  await preview.capture('not-found');
});
