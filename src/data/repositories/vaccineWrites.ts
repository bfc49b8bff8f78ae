import type { CalendarDate } from '../../domain/dates';
import type { VaccineDose } from '../../domain/schemas';
import { getVaccineKey } from '../../domain/vaccineKey';
import { type CurrentDose, planRepeatDose } from '../../domain/vaccines';
import type { SaveInput, Writer } from '../writer';
import { findRow } from './records';
import { currentDosesQuery, type VaccineReference } from './vaccines';

async function findCurrentDose(
  writer: Writer,
  { petId, vaccineKey }: VaccineReference,
): Promise<CurrentDose | null> {
  const doses = await currentDosesQuery.run(writer.session, petId);
  return doses.find((dose) => dose.vaccineKey === vaccineKey) ?? null;
}

/** Marks every dose of the vaccine, so that the state survives when an edit or a delete makes another one current. */
export async function setTrackingStopped(
  writer: Writer,
  { petId, vaccineKey }: VaccineReference,
  isStopped: boolean,
): Promise<void> {
  await writer.session.connection.query(
    `UPDATE vaccineDoses SET trackingStopped = ?3
     WHERE petId = ?1 AND vaccineKey = ?2 AND coalesce(trackingStopped, 0) <> ?3`,
    [petId, vaccineKey, Number(isStopped)],
  );
  writer.changedTables.add('vaccineDoses');
}

/** A new latest dose resumes tracking. An edit, or a new dose with an earlier date, keeps the vaccine's state. */
export async function saveDose(writer: Writer, input: SaveInput<'vaccineDoses'>): Promise<VaccineDose> {
  const vaccineKey = getVaccineKey({
    presetKey: input.presetKey ?? null,
    customName: input.customName ?? null,
  });
  const vaccine = { petId: input.petId, vaccineKey };
  const currentDose = await findCurrentDose(writer, vaccine);
  const isNewLatestDose = input.id === undefined && input.givenOn >= (currentDose ?? input).givenOn;
  if (isNewLatestDose) return writer.save('vaccineDoses', { ...input, trackingStopped: false });

  const trackingStopped = (currentDose ?? input).trackingStopped === true;
  await setTrackingStopped(writer, vaccine, trackingStopped);
  return writer.save('vaccineDoses', { ...input, trackingStopped });
}

/** Adds the next dose of a vaccine on `today`. Returns null, and adds nothing, when that day already has one. */
export async function repeatDose(
  writer: Writer,
  vaccine: VaccineReference,
  today: CalendarDate,
): Promise<VaccineDose | null> {
  const currentDose = await findCurrentDose(writer, vaccine);
  if (currentDose === null || currentDose.givenOn >= today) return null;
  const pet = await findRow(writer.session, 'pets', vaccine.petId);
  return writer.save('vaccineDoses', {
    petId: vaccine.petId,
    customName: currentDose.customName,
    ...planRepeatDose(currentDose, pet?.birthDate ?? null, today),
  });
}
