import { act, screen } from '@testing-library/react-native';

import { waitUntilIdle } from './app';

/** Reports `eventName` from every mounted image, as the native view does once it has read its file. */
export async function settleImages(eventName: 'load' | 'error' = 'load') {
  const images = screen.container.queryAll((node) => Boolean(node.props.source && node.props.onLoad));
  for (const image of images)
    await act(() => image.props[eventName === 'load' ? 'onLoad' : 'onError']({ nativeEvent: {} }));
  await waitUntilIdle();
}

/** Advances time until the running image export has ended. */
export async function finishExport() {
  for (let round = 0; round < 1_000 && screen.queryByRole('button', { name: 'Cancel' }); round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
  await waitUntilIdle();
}
