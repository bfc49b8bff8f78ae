import { File, Paths } from 'expo-file-system';
import { getAssetByID } from 'react-native/asset-registry';

import { readAssetText } from '../../../test/assets';
import { describeAssetContract } from '../../../test/contracts/assets';
import { nativeModules } from '../../../test/nativeModules';
import { assetService } from './assets';

// Metro replaces an asset's module with its id in the asset registry.
jest.mock('../../../assets/geography/cities.generated.txt', () => 1);
jest.mock('../../../assets/geography/land.generated.txt', () => 2);
const ASSET_NAMES = { 1: 'cities', 2: 'land' };

const { downloadAsync } = nativeModules.ExpoAsset;

beforeEach(() => {
  jest.mocked(getAssetByID).mockImplementation((id) => {
    const name = ASSET_NAMES[id];
    return { name, type: 'txt', hash: name, scales: [1], httpServerLocation: '/assets/geography' };
  });
  downloadAsync.mockImplementation(async (_uri, hash, type) => {
    const file = new File(Paths.cache, `ExponentAsset-${hash}.${type}`);
    await file.write(readAssetText(hash));
    return file.uri;
  });
});

describeAssetContract(() => assetService);

it('rejects when the asset cannot be copied', async () => {
  downloadAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(assetService.readText('land')).rejects.toThrow('No space left');
});
