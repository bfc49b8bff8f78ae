import { describeClockContract } from '../../test/contracts/clock';
import {
  describeBackButtonContract,
  describeDeviceContract,
  describeForegroundContract,
} from '../../test/contracts/device';
import { describeHapticsContract } from '../../test/contracts/haptics';
import { stubGlobal } from '../../test/stubGlobal';
import { setTimeZone } from '../../test/time';
import { clock, createDeviceService, haptics } from './device';

function createSubject({ locale = undefined, fontScale = 1, isOnline = true } = {}) {
  const windowEvents = new EventTarget();
  stubGlobal('addEventListener', windowEvents.addEventListener.bind(windowEvents));
  stubGlobal('removeEventListener', windowEvents.removeEventListener.bind(windowEvents));
  stubGlobal('navigator', { language: locale?.languageTag, onLine: isOnline });
  stubGlobal('document', Object.assign(new EventTarget(), { documentElement: { style: {} } }));
  jest.spyOn(console, 'info').mockImplementation();

  return {
    device: createDeviceService({ fontScale }),
    setOnline(isNowOnline) {
      navigator.onLine = isNowOnline;
      windowEvents.dispatchEvent(new Event(isNowOnline ? 'online' : 'offline'));
    },
    getSystemColorScheme: () => document.documentElement.style.colorScheme.replace('light dark', 'system'),
    leaveAndReturn() {
      for (const visibilityState of ['hidden', 'visible'])
        Object.assign(document, { visibilityState }).dispatchEvent(new Event('visibilitychange'));
    },
    pressBackButton: () => document.dispatchEvent(Object.assign(new Event('keydown'), { key: 'Escape' })),
  };
}

describeDeviceContract(createSubject);
describeForegroundContract(createSubject);
describeBackButtonContract(createSubject);
describeClockContract(clock, setTimeZone);
describeHapticsContract(() => haptics);
