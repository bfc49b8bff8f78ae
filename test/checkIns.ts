import type { Store } from '../src/data/store';
import { saveRecord } from '../src/data/write';

export function addCheckIn(store: Store, petId: string, fields = {}) {
  return saveRecord(store, 'checkIns', {
    petId,
    placeName: 'West Lake',
    placeType: 'park',
    city: 'Hangzhou',
    lat: 30.25,
    lng: 120.14,
    date: '2026-06-07',
    description: '',
    favorite: false,
    photoUris: [],
    ...fields,
  });
}
