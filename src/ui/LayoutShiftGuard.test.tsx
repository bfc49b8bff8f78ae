import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { LayoutShiftGuard } from './LayoutShiftGuard';

test.each([
  ['a removal', 1, 499, 0],
  ['a removal', 1, 500, 1],
  ['an addition', 3, 0, 1],
])(
  'after %s (2 to %i items), a press %i ms later is handled %i times',
  async (_, itemCount, delayMs, callCount) => {
    jest.useFakeTimers();
    const onPress = jest.fn();
    const renderGuard = (count) => (
      <LayoutShiftGuard itemCount={count}>
        <Pressable role="button" onPress={onPress} />
      </LayoutShiftGuard>
    );
    await render(renderGuard(2));
    await screen.rerender(renderGuard(itemCount));
    await act(() => jest.advanceTimersByTime(delayMs));
    await fireEvent.press(screen.getByRole('button'));
    expect(onPress).toHaveBeenCalledTimes(callCount);
  },
);
