import { saveRecord } from '../src/data/write';
import { addDays } from '../src/domain/dates';

/** Saves a rabies dose that is due a year after `givenOn`, unless `fields` says otherwise. */
export function addDose(store, pet, givenOn, fields = {}) {
  return saveRecord(store, 'vaccineDoses', {
    petId: pet.id,
    presetKey: 'rabies',
    givenOn,
    nextDueOn: addDays(givenOn, 365),
    ...fields,
  });
}

export function addDoseDueOn(store, pet, nextDueOn, fields = {}) {
  return addDose(store, pet, addDays(nextDueOn, -365), fields);
}
