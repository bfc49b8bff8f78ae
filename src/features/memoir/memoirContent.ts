import type { YearCheckIn, YearRecords } from '../../data/repositories/memoirs';
import { type CalendarDate, getYearRange } from '../../domain/dates';
import { type Coordinates, getCoordinates } from '../../domain/geography/coordinates';
import { clampToArchiveDate, countDaysTogether, getStartDate } from '../../domain/petAge';
import { MAX_PHOTO_COUNT, type Pet } from '../../domain/schemas';
import type { Formatter } from '../../i18n/formatter';

export interface VisitedPlace {
  /** The city, or the place's own name when the check-in has no city. */
  name: string;
  isCity: boolean;
  coordinates: Coordinates | null;
}

/** Everything that a memoir's pages show. */
export interface MemoirContent extends YearRecords {
  pet: Pet;
  year: number;
  /** 31 December, or today or the archive date when that is earlier. */
  endDate: CalendarDate;
  /** Null when the time together has no start date or began after this year. */
  daysTogether: number | null;
  featuredPhotoUris: string[];
  /** In the order of the first visit. */
  visitedPlaces: VisitedPlace[];
  cityNames: string[];
  defaultClosingNote: string;
  closingNote: string;
}

function listVisitedPlaces(checkIns: YearCheckIn[]): VisitedPlace[] {
  const places = new Map<string, VisitedPlace>();
  for (const checkIn of checkIns) {
    const key = checkIn.cityKey ?? `place:${checkIn.placeName}`;
    const isCity = checkIn.cityKey !== null;
    const place = places.get(key) ?? {
      name: isCity ? checkIn.city : checkIn.placeName,
      isCity,
      coordinates: null,
    };
    places.set(key, { ...place, coordinates: place.coordinates ?? getCoordinates(checkIn) });
  }
  return [...places.values()];
}

function composeClosingNote(
  pet: Pet,
  year: number,
  records: YearRecords,
  cityNames: string[],
  { options: { t } }: Formatter,
): string {
  const isArrivalYear = pet.arrivalDate?.startsWith(`${year}-`);
  const sentences = [
    t(isArrivalYear ? 'memoir.note.arrivalYear' : 'memoir.note.anyYear', { year }),
    cityNames.length === 1 && t('memoir.note.oneCity', { city: cityNames[0] }),
    cityNames.length > 1 && t('memoir.note.cities', { number: cityNames.length }),
    records.diaryEntries.length > 0 && t('memoir.note.diary', { count: records.diaryEntries.length }),
    records.cases.length > 0 && t('memoir.note.illness'),
  ];
  return [
    t('memoir.note.greeting', { name: pet.name }),
    sentences.filter(Boolean).join(t('memoir.note.sentenceSeparator')),
    t(pet.archivedOn === null ? 'memoir.note.ending' : 'memoir.note.archivedEnding'),
  ].join('\n\n');
}

export function createMemoirContent(
  pet: Pet,
  year: number,
  records: YearRecords,
  formatter: Formatter,
): MemoirContent {
  const { today } = formatter.options;
  const yearEnd = getYearRange(year).to;
  const startDate = getStartDate(pet);
  const hasStarted = startDate !== null && startDate <= yearEnd;
  // `startDate` can be after `today` once the owner has flown west.
  const currentDate = hasStarted && startDate > today ? startDate : today;
  const endDate = clampToArchiveDate(pet, yearEnd < currentDate ? yearEnd : currentDate);
  const visitedPlaces = listVisitedPlaces(records.checkIns);
  const cityNames = visitedPlaces.filter((place) => place.isCity).map((place) => place.name);
  const chosenPhotoUris = records.memoir?.featuredPhotoUris ?? [];
  const latestPhotoUris = records.photos.slice(0, MAX_PHOTO_COUNT).map((photo) => photo.photoUri);
  const defaultClosingNote = composeClosingNote(pet, year, records, cityNames, formatter);

  return {
    ...records,
    pet,
    year,
    endDate,
    daysTogether: hasStarted ? countDaysTogether(pet, endDate) : null,
    featuredPhotoUris: chosenPhotoUris.length > 0 ? chosenPhotoUris : latestPhotoUris,
    visitedPlaces,
    cityNames,
    defaultClosingNote,
    closingNote: records.memoir?.closingNote || defaultClosingNote,
  };
}
