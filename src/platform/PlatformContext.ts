import { createRequiredContext } from './createRequiredContext';
import type { PlatformServices } from './services';

export const [PlatformContext, usePlatform] = createRequiredContext<PlatformServices>('PlatformContext');
