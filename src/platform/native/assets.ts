import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { ASSET_MODULES } from '../assetModules';
import type { AssetService } from '../assets';

export const assetService: AssetService = {
  async readText(name) {
    // A release build uses no network: iOS returns the file in the app bundle, and Android copies a resource to the cache.
    const { localUri } = await Asset.fromModule(ASSET_MODULES[name]).downloadAsync();
    if (localUri === null) throw new Error(`The asset ${name} has no local URI.`);
    return new File(localUri).text();
  },
};
