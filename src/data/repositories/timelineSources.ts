import type { TimelineKind } from '../../domain/timeline';

/** The SQL expression for each field of a `TimelineRow`. An absent one is NULL. */
export interface TimelineSource {
  kind: TimelineKind;
  date: string;
  labelKey?: string;
  title?: string;
  detail?: string;
  text?: string;
  quantity?: string;
  photoUri?: string;
  /** The folded text that a search reads. */
  searchText?: string;
}

const FIRST_PHOTO = 'photoUris ->> 0';
const searchText = 'searchText';

/** Dose logs are not a source: a schedule stands for its doses, which would outnumber every other record. */
export const TIMELINE_SOURCES: TimelineSource[] = [
  {
    kind: 'diaryEntries',
    date: 'date',
    labelKey: 'milestoneKey',
    title: 'title',
    text: 'text',
    photoUri: FIRST_PHOTO,
    searchText,
  },
  {
    kind: 'checkIns',
    date: 'date',
    labelKey: 'placeType',
    title: 'placeName',
    detail: 'city',
    text: 'description',
    photoUri: FIRST_PHOTO,
    searchText,
  },
  { kind: 'illnessCases', date: 'startedOn', labelKey: 'status', title: 'title', text: 'notes', searchText },
  {
    kind: 'illnessEntries',
    date: 'date',
    labelKey: 'type',
    title: '(SELECT title FROM illnessCases WHERE illnessCases.id = caseId)',
    text: 'text',
    searchText,
  },
  {
    kind: 'vaccineDoses',
    date: 'givenOn',
    labelKey: 'presetKey',
    title: 'customName',
    detail: 'clinic',
    text: 'note',
    searchText,
  },
  { kind: 'medicationSchedules', date: 'startsOn', title: 'name', detail: 'dose', searchText },
  { kind: 'weightEntries', date: 'date', quantity: 'kg' },
  { kind: 'expenses', date: 'date', labelKey: 'category', text: 'note', quantity: 'amountCents', searchText },
  // A memoir is dated at the end of its year, or today (parameter 2) while that year lasts.
  { kind: 'memoirs', date: "min(year || '-12-31', ?2)", text: 'closingNote', quantity: 'year', searchText },
];
