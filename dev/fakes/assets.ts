import { Asset } from 'expo-asset';

import { ASSET_MODULES } from '../../src/platform/assetModules';
import type { AssetService } from '../../src/platform/assets';

export const assetService: AssetService = {
  async readText(name) {
    const response = await fetch(Asset.fromModule(ASSET_MODULES[name]).uri);
    return response.text();
  },
};
