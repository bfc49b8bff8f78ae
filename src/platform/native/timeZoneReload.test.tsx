import { nativeModules, reloadApp } from '../../../test/nativeModules';
import { leaveAndReturn } from '../../../test/nativeModules/appState';
import { device } from './device';
import { reloadOnTimeZoneChange } from './timeZoneReload';

const { ExpoLocalization } = nativeModules;

it.each([
  ['Asia/Shanghai', 0],
  ['America/Chicago', 1],
])('launched in Shanghai and resumed in %s, reloads %i times', (timeZone, reloadCount) => {
  ExpoLocalization.getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai' }]);
  reloadOnTimeZoneChange(device);
  ExpoLocalization.getCalendars.mockReturnValue([{ timeZone }]);
  leaveAndReturn();
  expect(reloadApp).toHaveBeenCalledTimes(reloadCount);
});

describe('resumed in another time zone during a deferral', () => {
  let endDeferral;

  beforeEach(() => {
    jest.useFakeTimers();
    ExpoLocalization.getCalendars.mockReturnValue([{ timeZone: 'Asia/Shanghai' }]);
    reloadOnTimeZoneChange(device);
    endDeferral = device.deferReload();
    ExpoLocalization.getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
    leaveAndReturn();
  });

  it('does not reload', () => {
    jest.runOnlyPendingTimers();
    expect(reloadApp).not.toHaveBeenCalled();
    endDeferral();
    jest.clearAllTimers();
  });

  it('reloads after the deferral ends', () => {
    endDeferral();
    jest.runOnlyPendingTimers();
    expect(reloadApp).toHaveBeenCalledTimes(1);
  });
});
