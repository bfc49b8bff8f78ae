import { addDays, toLocalInstant } from '../../src/domain/dates';
import { defineSave, type SaveEvent } from './history';
import type { SamplePhotos } from './photos';
import { defineDoses, defineIllnessCase, defineWeights } from './records';

const petId = 'mochi';
const clinic = 'West Lake Vets';

/** Of the 28 doses, one is skipped and one is not logged. */
function listEarDropLogs(): SaveEvent[] {
  return Array.from({ length: 14 }, (_, index) => addDays('2026-05-03', index))
    .flatMap((date) => ['08:00', '20:00'].map((time) => ({ date, time })))
    .filter((_, index) => index !== 19)
    .map(({ date, time }, index) =>
      defineSave(date, 'medicationLogs', {
        id: `log-ear-drops-${index}`,
        scheduleId: 'schedule-ear-drops',
        date,
        time,
        status: index === 14 ? 'skipped' : 'given',
        loggedAt: toLocalInstant(date, time).toISOString(),
        name: 'Ear drops',
        dose: '4 drops',
      }),
    );
}

export function listMochiHealth(photos: SamplePhotos): SaveEvent[] {
  return [
    ...defineDoses({ petId, presetKey: 'external_parasite' }, 30, ['2026-05-13', '2026-04-12', '2026-03-13']),
    ...defineDoses({ petId, presetKey: 'internal_deworming' }, 90, [
      '2026-04-09',
      '2026-01-08',
      '2025-10-10',
    ]),
    ...defineDoses({ petId, presetKey: 'rabies', clinic }, 365, ['2025-06-20', '2024-06-22', '2023-07-11']),
    ...defineDoses({ petId, presetKey: 'canine_core', clinic }, 365, [
      '2025-11-02',
      '2024-11-02',
      '2023-11-02',
      '2023-07-25',
      '2023-06-20',
    ]),
    ...defineDoses({ petId, presetKey: 'kennel_cough', clinic }, 365, [
      '2026-01-14',
      '2025-01-12',
      '2024-01-13',
    ]),
    ...defineDoses({ petId, presetKey: 'leptospirosis', clinic }, 365, [
      '2026-03-03',
      '2025-03-01',
      '2024-03-02',
      '2023-08-15',
    ]),
    ...defineWeights(petId, {
      '2023-06-15': 2.9,
      '2023-07-25': 3.8,
      '2023-09-09': 4.8,
      '2023-11-02': 6,
      '2024-01-13': 7.2,
      '2024-03-02': 7.8,
      '2024-06-22': 8.6,
      '2024-11-02': 9.2,
      '2025-01-12': 9.3,
      '2025-03-01': 9.1,
      '2025-06-20': 9.3,
      '2025-09-14': 9.5,
      '2025-12-02': 9.7,
      '2026-03-08': 9.5,
      '2026-04-19': 9.5,
      '2026-06-10': 9.6,
    }),
    ...defineIllnessCase(
      {
        id: 'case-ear',
        petId,
        title: 'Ear infection',
        startedOn: '2026-05-03',
        status: 'recovered',
        notes: 'Started shaking her head two days after a swim.',
        photoUris: [],
      },
      [
        { date: '2026-05-03', type: 'check', text: 'Left ear red and warm. Swab taken.' },
        { date: '2026-05-03', type: 'medication', text: 'Ear drops, twice a day for 14 days.' },
        {
          date: '2026-05-10',
          type: 'check',
          text: 'Second swab is nearly clear.',
          photoUris: [photos.earSwab, photos.bloodPanel],
        },
        {
          date: '2026-05-17',
          type: 'recovery',
          text: 'No scratching for three days. Back to stealing socks.',
        },
      ],
    ),
    defineSave('2026-05-03', 'medicationSchedules', {
      id: 'schedule-ear-drops',
      petId,
      caseId: 'case-ear',
      name: 'Ear drops',
      dose: '4 drops',
      times: ['08:00', '20:00'],
      intervalDays: 1,
      startsOn: '2026-05-03',
      endsOn: '2026-05-16',
    }),
    ...listEarDropLogs(),
    ...defineIllnessCase(
      {
        id: 'case-allergy',
        petId,
        title: 'Pollen allergy',
        startedOn: '2025-03-22',
        status: 'chronic',
        notes: 'Itchy paws and belly each spring. Rinsing her paws after walks helps.',
        photoUris: [photos.bloodPanel],
      },
      [
        { date: '2025-03-22', type: 'check', text: 'Licking both front paws. No mites; blood panel normal.' },
        { date: '2025-03-24', type: 'medication', text: 'Medicated shampoo, twice a week until May.' },
        { date: '2026-04-06', type: 'recovery', text: 'Much milder than last spring.' },
      ],
    ),
    ...defineIllnessCase(
      {
        id: 'case-stomach',
        petId,
        title: 'Upset stomach',
        startedOn: '2024-08-11',
        status: 'recovered',
        notes: 'Ate something under a picnic table.',
        photoUris: [],
      },
      [
        {
          date: '2024-08-11',
          type: 'medication',
          text: 'Probiotic paste, with chicken and rice for three days.',
        },
        { date: '2024-08-14', type: 'recovery', text: 'Eating normally. Has learned nothing.' },
      ],
    ),
  ];
}
