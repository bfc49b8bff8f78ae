import { saveRecord } from '../src/data/write';

export function addDiaryEntry(store, petId, fields = {}) {
  return saveRecord(store, 'diaryEntries', {
    petId,
    title: 'A walk',
    date: '2026-06-01',
    text: '',
    photoUris: [],
    ...fields,
  });
}
