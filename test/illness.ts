import { saveRecord } from '../src/data/write';

export function addCase(store, pet, fields = {}) {
  return saveRecord(store, 'illnessCases', {
    petId: pet.id,
    title: 'Ear infection',
    startedOn: '2026-05-03',
    status: 'active',
    notes: '',
    photoUris: [],
    ...fields,
  });
}

export function addEntry(store, illnessCase, fields = {}) {
  return saveRecord(store, 'illnessEntries', {
    caseId: illnessCase.id,
    date: illnessCase.startedOn,
    type: 'check',
    text: '',
    photoUris: [],
    ...fields,
  });
}

export function addCaseSchedule(store, illnessCase, fields = {}) {
  return saveRecord(store, 'medicationSchedules', {
    petId: illnessCase.petId,
    caseId: illnessCase.id,
    name: 'Ear drops',
    dose: '4 drops',
    times: ['08:00'],
    intervalDays: 1,
    startsOn: illnessCase.startedOn,
    ...fields,
  });
}
