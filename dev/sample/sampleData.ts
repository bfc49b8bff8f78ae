import type { Store } from '../../src/data/store';
import { updateDeviceState } from '../../src/data/write';
import { replayHistory, type SaveEvent } from './history';
import { listMochiCheckIns } from './mochiCheckIns';
import { listMochiDiary } from './mochiDiary';
import { listMochiExpenses } from './mochiExpenses';
import { listMochiHealth } from './mochiHealth';
import { type SamplePhotos, storeSamplePhotos } from './photos';
import { definePet } from './records';
import { listTangyuanHistory } from './tangyuan';

export function listSampleHistory(photos: SamplePhotos): SaveEvent[] {
  return [
    ...definePet({
      id: 'mochi',
      name: 'Mochi',
      species: 'dog',
      breed: 'Shiba Inu',
      sex: 'female',
      birthDate: '2023-04-02',
      arrivalDate: '2023-06-15',
      avatarUri: photos.dogAvatar,
      microchipNumber: '999 000 012 345 678',
      neutered: true,
      allergies: 'Grass pollen',
      vetName: 'West Lake Vets',
      vetPhone: '0571 5550 0142',
    }),
    ...listMochiHealth(photos),
    ...listMochiExpenses(),
    ...listMochiCheckIns(photos),
    ...listMochiDiary(photos),
    ...listTangyuanHistory(photos),
  ];
}

/** Adds the dog Mochi and the cat 汤圆, with records that end at the clock's date, and selects Mochi. */
export async function seedSampleData(store: Store): Promise<void> {
  await replayHistory(store, listSampleHistory(await storeSamplePhotos(store)));
  await updateDeviceState(store, { selectedPetId: 'mochi' });
}
