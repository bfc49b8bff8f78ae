import { screen } from '@testing-library/react-native';

import { pressControl, startAppWithPet } from '../../../test/app';
import { addDiaryEntry } from '../../../test/diaryEntries';

function openHome(date) {
  return startAppWithPet({
    seed: (store, pet) => addDiaryEntry(store, pet.id, { title: 'Rain again', date }),
  });
}

test('a memory on Home opens its diary entry', async () => {
  await openHome('2024-06-14');
  await pressControl(/^2 years ago.*Rain again/);
  expect(await screen.findByRole('heading', { name: 'Rain again' })).toBeOnTheScreen();
});

test('Home has no On this day section without a memory from this date', async () => {
  await openHome('2024-06-13');
  expect(screen.queryByText('On this day')).toBeNull();
});
