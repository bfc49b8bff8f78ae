import { act, screen } from '@testing-library/react-native';

import { enterText, pressControl, startAppWithPet, waitUntilIdle } from '../../../test/app';

test('a double tap on Add opens one form', async () => {
  const { app } = await startAppWithPet({ url: '/expenses' });
  const addButton = screen.getByRole('button', { name: 'Add expense' });
  await pressControl('Add expense');
  await act(() => addButton.props.onClick({ nativeEvent: {} }));
  await pressControl('Close');
  expect(app.getPathname()).toBe('/expenses');
});

test('a double tap on Save stores one record', async () => {
  await startAppWithPet({ url: '/expenses' });
  await pressControl('Add expense');
  await enterText('Amount', '12');
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props;
  await act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await waitUntilIdle();
  expect(screen.getAllByRole('button', { name: /^Food.*\$12\.00/ })).toHaveLength(1);
});
