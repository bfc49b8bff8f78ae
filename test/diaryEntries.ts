import type { Store } from '../src/data/store';
import { saveRecord } from '../src/data/write';

export function addDiaryEntry(store: Store, petId: string, fields = {}) {
  return saveRecord(store, 'diaryEntries', {
    petId,
    title: 'A very good stick',
    date: '2026-06-07',
    text: '',
    photoUris: [],
    ...fields,
  });
}
