import { describeClockContract } from '../../../test/contracts/clock';
import { nativeModules } from '../../../test/nativeModules';
import { clock } from './clock';

describeClockContract(clock, (timeZone) =>
  nativeModules.ExpoLocalization.getCalendars.mockReturnValue([{ timeZone }]),
);
