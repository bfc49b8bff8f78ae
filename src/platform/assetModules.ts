/* eslint-disable @typescript-eslint/no-require-imports -- Metro registers an asset at its `require`. */
import type { AssetName } from './assets';

/** The argument of `Asset.fromModule` for each asset. The files hold JSON, but Metro compiles `.json` into the bundle. */
export const ASSET_MODULES: Record<AssetName, number> = {
  cities: require('../../assets/geography/cities.generated.txt'),
  land: require('../../assets/geography/land.generated.txt'),
};
