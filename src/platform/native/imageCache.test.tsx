import { Platform } from 'react-native';

import { nativeModules } from '../../../test/nativeModules';
import { limitImageCache } from './imageCache';

it('limits the image cache on iOS only, since Android has no such native function', () => {
  limitImageCache();
  const expectedCalls = Platform.OS === 'ios' ? [[{ maxMemoryCost: 67_108_864 }]] : [];
  expect(nativeModules.ExpoImage.configureCache.mock.calls).toEqual(expectedCalls);
});
