import { type CalendarDate, getYear } from '../../domain/dates';
import { listAnniversaryDates } from '../../domain/diary';
import type { DiaryEntry, MilestoneKey } from '../../domain/schemas';
import { PAGE_SIZE, type PagedQuery, type Query } from '../query';

/** More than the three lines that a list shows. A scrolled list keeps every excerpt in memory. */
const EXCERPT_LENGTH = 180;
const MAX_MEMORY_COUNT = 3;

export type DiaryPreview = Omit<DiaryEntry, 'petId' | 'text'> & { excerpt: string };

export const diaryEntriesQuery: PagedQuery<string, DiaryPreview> = {
  name: 'diaryEntries',
  tables: ['diaryEntries'],
  async run(session, petId, cursor) {
    // A save refetches every loaded page, so this avoids the query builder.
    const rows = await session.connection.query(
      `SELECT id, date, milestoneKey, title, substr(text, 1, ${EXCERPT_LENGTH}), photoUris FROM diaryEntries
       WHERE petId = ? ${cursor ? 'AND (date, id) < (?, ?)' : ''} ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
      cursor ? [petId, cursor.date, cursor.id] : [petId],
    );
    return (rows as [string, CalendarDate, MilestoneKey | null, string, string, string][]).map(
      ([id, date, milestoneKey, title, excerpt, photoUrisJson]) => ({
        id,
        date,
        milestoneKey,
        title,
        excerpt,
        photoUris: JSON.parse(photoUrisJson),
      }),
    );
  },
  getCursor: ({ date, id }) => ({ date, id }),
};

export interface RecordedMilestone {
  milestoneKey: MilestoneKey;
  entryId: string;
  date: CalendarDate;
}

/** The earliest entry for each milestone that has one, oldest first. */
export const recordedMilestonesQuery: Query<string, RecordedMilestone[]> = {
  name: 'recordedMilestones',
  tables: ['diaryEntries'],
  async run(session, petId) {
    // With one min() in a query, SQLite takes the bare column `id` from the row that holds the minimum.
    const rows = await session.connection.query(
      `SELECT milestoneKey, id, min(date) FROM diaryEntries
       WHERE petId = ? AND milestoneKey IS NOT NULL GROUP BY milestoneKey ORDER BY min(date)`,
      [petId],
    );
    return (rows as [MilestoneKey, string, CalendarDate][]).map(([milestoneKey, entryId, date]) => ({
      milestoneKey,
      entryId,
      date,
    }));
  },
};

interface DiarySummary {
  entryCount: number;
  /** The first photo of the newest entry that has one. */
  latestPhotoUri: string | null;
}

export const diarySummaryQuery: Query<string, DiarySummary> = {
  name: 'diarySummary',
  tables: ['diaryEntries'],
  async run(session, petId) {
    const [row] = await session.connection.query(
      `SELECT
         (SELECT count(*) FROM diaryEntries WHERE petId = ?1),
         (SELECT photoUris ->> 0 FROM diaryEntries WHERE petId = ?1 AND photoUris <> '[]'
          ORDER BY date DESC, id DESC LIMIT 1)`,
      [petId],
    );
    const [entryCount, latestPhotoUri] = row as [number, string | null];
    return { entryCount, latestPhotoUri };
  },
};

export interface Memory {
  kind: 'diaryEntries' | 'checkIns';
  id: string;
  yearsAgo: number;
  title: string;
  excerpt: string;
  photoUri: string | null;
}

const MEMORIES_SQL = `
  SELECT 'diaryEntries', id, date, title, substr(text, 1, ${EXCERPT_LENGTH}), photoUris ->> 0 FROM diaryEntries
  WHERE petId = ?1 AND date IN (SELECT value FROM json_each(?2))
  UNION ALL
  SELECT 'checkIns', id, date, placeName, substr(description, 1, ${EXCERPT_LENGTH}), photoUris ->> 0 FROM checkIns
  WHERE petId = ?1 AND date IN (SELECT value FROM json_each(?2)) AND photoUris <> '[]'
  ORDER BY date DESC, id DESC LIMIT ${MAX_MEMORY_COUNT}`;

/** Diary entries, and check-ins with a photo, from this day in earlier years, newest first. */
export const memoriesQuery: Query<{ petId: string; today: CalendarDate }, Memory[]> = {
  name: 'memories',
  tables: ['diaryEntries', 'checkIns'],
  async run(session, { petId, today }) {
    const rows = await session.connection.query(MEMORIES_SQL, [
      petId,
      JSON.stringify(listAnniversaryDates(today)),
    ]);
    return (rows as [Memory['kind'], string, CalendarDate, string, string, string | null][]).map(
      ([kind, id, date, title, excerpt, photoUri]) => ({
        kind,
        id,
        yearsAgo: getYear(today) - getYear(date),
        title,
        excerpt,
        photoUri,
      }),
    );
  },
};
