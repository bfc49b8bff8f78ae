export type AssetName = 'cities' | 'land';

/** Large read-only data ships as asset files, which keeps it out of the bytecode. */
export interface AssetService {
  readText(name: AssetName): Promise<string>;
}
