import { mkdirSync, writeFileSync } from 'node:fs';

import type { EntityKind } from '../../src/data/entities';
import type { Store } from '../../src/data/store';
import { commitWrite } from '../../src/data/write';
import type { SaveInput } from '../../src/data/writer';

const petId = 'mochi';
const PHOTO_URIS = ['photos/avatar.jpg', 'photos/Lab_sheet-1.jpg', 'photos/beach.jpg'] as const;
const [AVATAR_URI, LAB_SHEET_URI, BEACH_URI] = PHOTO_URIS;

/** Badges are unlocked by the saves. In each list, every field has a value in at least one record. */
const RECORDS: { [Kind in Exclude<EntityKind, 'badgeUnlocks'>]: SaveInput<Kind>[] } = {
  pets: [
    {
      id: petId,
      name: 'Mochi',
      species: 'dog',
      breed: 'Shiba Inu',
      sex: 'female',
      birthDate: '2023-04-02',
      arrivalDate: '2023-06-15',
      avatarUri: AVATAR_URI,
      createdAt: '2023-06-15T10:00:00.000Z',
      microchipNumber: '900123456789012',
      neutered: true,
      allergies: 'Chicken',
      vetName: 'West Lake Vets',
      vetPhone: '+86 571 5550 0100',
    },
    {
      id: 'tangyuan',
      name: '汤圆',
      species: 'cat',
      sex: 'male',
      createdAt: '2024-01-05T10:00:00.000Z',
      archivedOn: '2026-02-01',
      archiveReason: 'rehomed',
    },
  ],
  vaccineDoses: [
    {
      id: 'rabies',
      petId,
      presetKey: 'rabies',
      givenOn: '2025-06-20',
      nextDueOn: '2028-06-20',
      clinic: 'West Lake Vets',
      note: 'Three-year vaccine',
      dueDateEdited: true,
      photoUris: [LAB_SHEET_URI],
    },
    {
      id: 'lyme',
      petId,
      customName: 'Lyme',
      givenOn: '2026-03-01',
      nextDueOn: '2027-03-01',
      trackingStopped: true,
    },
  ],
  illnessCases: [
    {
      id: 'ear',
      petId,
      title: 'Ear infection',
      startedOn: '2026-05-03',
      status: 'recovered',
      recoveredOn: '2026-05-17',
      notes: 'Left ear',
      photoUris: [LAB_SHEET_URI],
    },
  ],
  illnessEntries: [
    {
      id: 'swab',
      caseId: 'ear',
      date: '2026-05-10',
      type: 'check',
      text: 'Swab {clear}',
      photoUris: [LAB_SHEET_URI],
    },
  ],
  medicationSchedules: [
    {
      id: 'drops',
      petId,
      caseId: 'ear',
      name: 'Ear drops',
      dose: '2 drops',
      times: ['08:00'],
      intervalDays: 2,
      startsOn: '2026-05-03',
      endsOn: '2026-05-17',
      effectiveFrom: '2026-05-11',
      trackedFrom: '2026-05-04',
      earlierPeriods: [
        { from: '2026-05-03', to: '2026-05-10', dose: '4 drops', times: ['08:00', '20:00'], intervalDays: 1 },
      ],
    },
  ],
  medicationLogs: [
    {
      id: 'given',
      scheduleId: 'drops',
      date: '2026-05-04',
      time: '12:30',
      status: 'given',
      isExtra: true,
      loggedAt: '2026-05-04T17:30:00.000Z',
      name: 'Ear drops',
      dose: '4 drops',
    },
    {
      id: 'skipped',
      scheduleId: 'drops',
      date: '2026-05-04',
      time: '20:00',
      status: 'skipped',
      loggedAt: '2026-05-05T01:00:00.000Z',
      name: 'Ear drops',
      dose: '4 drops',
    },
  ],
  weightEntries: [{ id: 'weight', petId, date: '2026-06-10', kg: 9.65 }],
  expenses: [
    { id: 'food', petId, amountCents: 6490, category: 'food', date: '2026-06-01', note: '狗粮 6 kg' },
  ],
  checkIns: [
    {
      id: 'beach',
      petId,
      placeName: 'Songlan beach',
      placeType: 'beach',
      city: 'Ningbo',
      lat: 29.44,
      lng: 121.96,
      date: '2026-06-07',
      description: 'Barked at every wave.',
      favorite: true,
      photoUris: [BEACH_URI],
    },
  ],
  diaryEntries: [
    {
      id: 'sea',
      petId,
      milestoneKey: 'first_sea',
      title: 'The sea',
      date: '2026-06-07',
      text: 'They said "stay dry".\nI got in \\o/ 🐾',
      photoUris: [BEACH_URI, AVATAR_URI],
    },
  ],
  memoirs: [
    {
      id: 'memoir',
      petId,
      year: 2026,
      featuredPhotoUris: [BEACH_URI],
      closingNote: 'Thank you.',
      exportedAt: '2026-06-12T10:00:00.000Z',
    },
  ],
};

/** Saves records of every kind, their photos and non-default settings through the write path. */
export async function saveEveryRecord(store: Store): Promise<void> {
  mkdirSync(store.photos.directory, { recursive: true });
  for (const [photoIndex, photoUri] of PHOTO_URIS.entries()) {
    // Every byte value, at lengths that give each kind of base64 padding.
    const bytes = Uint8Array.from({ length: 256 + photoIndex }, (_, index) => index + photoIndex);
    writeFileSync(store.photos.getPhotoPath(photoUri), bytes);
  }
  await commitWrite(store, async (writer) => {
    for (const kind of Object.keys(RECORDS) as (keyof typeof RECORDS)[]) {
      for (const record of RECORDS[kind]) await writer.save(kind, record);
    }
    await writer.updateSettings({
      weightUnit: 'jin',
      reminderLeadDays: 7,
      currency: 'CNY',
      language: 'en',
      theme: 'dark',
      onlineTilesEnabled: false,
    });
  });
}
