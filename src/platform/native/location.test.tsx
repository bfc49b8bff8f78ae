import { describeLocationContract, WEST_LAKE } from '../../../test/contracts/location';
import { nativeModules } from '../../../test/nativeModules';
import { locationService } from './location';

const { requestForegroundPermissions, getPosition } = nativeModules.LocationModuleNext;

function createService({ isRefused = false, position = null, ageMs = 0 }) {
  requestForegroundPermissions.mockResolvedValue({ granted: !isRefused });
  getPosition.mockResolvedValue(position && { coordinates: position, timestamp: Date.now() - ageMs });
  return locationService;
}

describeLocationContract(createService);

it('ignores a position that was cached an hour ago', async () => {
  const result = await createService({ position: WEST_LAKE, ageMs: 3_600_000 }).getCurrentLocation();
  expect(result).toEqual({ status: 'unavailable' });
});

it('settles when location services are turned off', async () => {
  const service = createService({});
  getPosition.mockRejectedValue(new Error('Location services are disabled'));
  expect(await service.getCurrentLocation()).toEqual({ status: 'unavailable' });
});
