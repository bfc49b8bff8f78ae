import { Image } from 'expo-image';
import { Platform } from 'react-native';

/** About fifty decoded thumbnails. */
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

/** On iOS the cache of decoded images has no limit by default, and would grow with each photo scrolled past. */
export function limitImageCache(): void {
  if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: MAX_CACHE_BYTES });
}
