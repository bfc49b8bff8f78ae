import type { Haptics } from '../../src/platform/device';

/** `createHaptics` returns the service of a device that cannot vibrate. */
export function describeHapticsContract(createHaptics: () => Haptics) {
  describe('Haptics contract', () => {
    it.each(['selection', 'success', 'warning', 'error'] as const)(
      'ignores %s feedback that cannot be played',
      (type) => {
        expect(createHaptics().playFeedback(type)).toBeUndefined();
      },
    );
  });
}
