import { petsQuery } from '../../src/data/repositories/pets';
import { openStore, type Store } from '../../src/data/store';
import { saveRecord } from '../../src/data/write';
import { toCalendarDate } from '../../src/domain/dates';
import type { StorageServices } from '../../src/platform/services';
import { DATASET_SHAPES, generateDataset, loadDataset, type ShapeName } from '../../test/datasets';
import { listExtremeHistory } from './extreme';
import { replayHistory } from './history';
import { storeSamplePhotos } from './photos';
import { seedSampleData } from './sampleData';

export const DATASET_NAMES = ['sample', 'emptyPet', 'extreme', 'oneYear', 'fifteenYears', 'onePet'] as const;

type DatasetName = (typeof DATASET_NAMES)[number];

async function seedSyntheticData(store: Store, shapeName: ShapeName): Promise<void> {
  const today = toCalendarDate(store.services.clock.getNow());
  const photoUris = Object.values(await storeSamplePhotos(store));
  await loadDataset(store, generateDataset(DATASET_SHAPES[shapeName], { today, photoUris }));
}

const SEEDERS: Record<DatasetName, (store: Store) => Promise<unknown>> = {
  sample: seedSampleData,
  emptyPet: (store) =>
    saveRecord(store, 'pets', {
      id: 'mochi',
      name: 'Mochi',
      species: 'dog',
      sex: 'unknown',
      createdAt: store.services.clock.getNow().toISOString(),
    }),
  extreme: async (store) => replayHistory(store, listExtremeHistory(await storeSamplePhotos(store))),
  oneYear: (store) => seedSyntheticData(store, 'oneYear'),
  fifteenYears: (store) => seedSyntheticData(store, 'fifteenYears'),
  onePet: (store) => seedSyntheticData(store, 'onePet'),
};

/** Fills the storage of `services` with the dataset, unless it already holds a pet. */
export async function seedEmptyStorage(services: StorageServices, datasetName: DatasetName): Promise<void> {
  const store = await openStore(services, 'USD');
  try {
    const pets = await store.database.read((session) => petsQuery.run(session, null));
    if (pets.length === 0) await SEEDERS[datasetName](store);
  } finally {
    await store.database.close();
  }
}
