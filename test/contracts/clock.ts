import type { Clock } from '../../src/platform/device';

/** `setSystemTimeZone` changes the zone as the operating system does during a flight. */
export function describeClockContract(clock: Clock, setSystemTimeZone: (timeZone: string) => void) {
  describe('Clock contract', () => {
    afterEach(() => jest.useRealTimers());

    it('returns the system time', () => {
      jest.useFakeTimers({ now: new Date('2026-06-14T15:00:00Z') });
      expect(clock.getNow().toISOString()).toBe('2026-06-14T15:00:00.000Z');
    });

    it('follows a change of the system time zone', () => {
      const timeZones = ['America/Chicago', 'Asia/Shanghai'];
      const reportedTimeZones = timeZones.map((timeZone) => {
        setSystemTimeZone(timeZone);
        return clock.getTimeZone();
      });
      expect(reportedTimeZones).toEqual(timeZones);
    });
  });
}
