import { act, renderHook } from '@testing-library/react-native';

import { version } from '../../package.json';
import type { DeviceLocale, DeviceService } from '../../src/platform/device';

interface Scenario {
  locale?: DeviceLocale;
  fontScale?: number;
  isOnline?: boolean;
}

interface Subject {
  device: DeviceService;
  setOnline(isOnline: boolean): void;
  getSystemColorScheme(): string;
}

export function describeDeviceContract(createSubject: (scenario: Scenario) => Subject) {
  describe('DeviceService contract', () => {
    it('reports the version of the app', () => {
      expect(createSubject({}).device.appVersion).toBe(version);
    });

    it.each([
      { languageTag: 'de-DE', currency: 'EUR', decimalSeparator: ',' },
      { languageTag: 'zh-Hans-CN', currency: 'CNY', decimalSeparator: '.' },
    ])('reports the locale $languageTag', (locale) => {
      expect(createSubject({ locale }).device.getLocale()).toEqual(locale);
    });

    it('reports the font scale', async () => {
      const { result } = await renderHook(createSubject({ fontScale: 1.5 }).device.useFontScale);
      expect(result.current).toBe(1.5);
    });

    it.each([true, false])('reports the connection at launch (online: %s)', async (isOnline) => {
      const { result } = await renderHook(createSubject({ isOnline }).device.useIsOffline);
      expect(result.current).toBe(!isOnline);
    });

    it.each([true, false])('follows a change of the connection (online: %s)', async (isOnline) => {
      const { device, setOnline } = createSubject({ isOnline: !isOnline });
      const { result } = await renderHook(device.useIsOffline);
      await act(() => setOnline(isOnline));
      expect(result.current).toBe(!isOnline);
    });

    it.each(['light', 'dark', 'system'] as const)('applies the color scheme %s', (scheme) => {
      const { device, getSystemColorScheme } = createSubject({});
      device.setColorScheme(scheme);
      expect(getSystemColorScheme()).toBe(scheme);
    });

    it('opens the system settings', async () => {
      await expect(createSubject({}).device.openSystemSettings()).resolves.toBeUndefined();
    });

    it('dials a phone number', async () => {
      await expect(createSubject({}).device.dialPhoneNumber('555-0142')).resolves.toBeUndefined();
    });

    it('ends a reload deferral while no reload is due', () => {
      expect(createSubject({}).device.deferReload()).not.toThrow();
    });

    it('returns the result of a task that keeps the screen on', async () => {
      expect(await createSubject({}).device.keepAwakeDuring(async () => 'exported')).toBe('exported');
    });

    it('rejects with the error of a task that keeps the screen on', async () => {
      const task = () => Promise.reject(new Error('failed'));
      await expect(createSubject({}).device.keepAwakeDuring(task)).rejects.toThrow('failed');
    });
  });
}

export function describeForegroundContract(
  createSubject: () => { device: DeviceService; leaveAndReturn(): void },
) {
  describe('DeviceService foreground contract', () => {
    it('calls every listener once when the app returns', () => {
      const { device, leaveAndReturn } = createSubject();
      const calls = [];
      device.subscribeToForeground(() => calls.push('first'));
      device.subscribeToForeground(() => calls.push('second'));
      leaveAndReturn();
      expect(calls).toEqual(['first', 'second']);
    });

    it('calls nothing after unsubscribing', () => {
      const { device, leaveAndReturn } = createSubject();
      const listener = jest.fn();
      device.subscribeToForeground(listener)();
      leaveAndReturn();
      expect(listener).not.toHaveBeenCalled();
    });
  });
}

export function describeBackButtonContract(
  createSubject: () => { device: DeviceService; pressBackButton(): void },
) {
  describe('DeviceService back button contract', () => {
    let pressBackButton, calls, unsubscribeFirst, unsubscribeSecond;

    beforeEach(() => {
      const subject = createSubject();
      pressBackButton = subject.pressBackButton;
      calls = [];
      unsubscribeFirst = subject.device.interceptBackButton(() => calls.push('first'));
      unsubscribeSecond = subject.device.interceptBackButton(() => calls.push('second'));
    });

    afterEach(() => {
      unsubscribeFirst();
      unsubscribeSecond();
    });

    it('calls only the latest listener', () => {
      pressBackButton();
      expect(calls).toEqual(['second']);
    });

    it('calls the previous listener after the latest unsubscribes', () => {
      unsubscribeSecond();
      pressBackButton();
      expect(calls).toEqual(['first']);
    });
  });
}
