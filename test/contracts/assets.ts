import type { AssetService } from '../../src/platform/assets';
import { readAssetText } from '../assets';

export function describeAssetContract(getService: () => AssetService | Promise<AssetService>) {
  describe('AssetService contract', () => {
    for (const name of ['cities', 'land'] as const) {
      it(`returns the whole text of the asset ${name}`, async () => {
        const text = await (await getService()).readText(name);
        // A failing `toBe` on the texts would print a difference of hundreds of kilobytes.
        expect(text === readAssetText(name)).toBe(true);
      });
    }
  });
}
