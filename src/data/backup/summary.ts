import type { Session } from '../database';
import { ENTITY_KINDS, getTable } from '../entities';
import { listRecordPhotoUris } from '../photoCleanup';
import type { Query } from '../query';
import { OWNER_RECORD_KINDS } from '../repositories/pets';
import type { Store } from '../store';

/** Photos beyond this count are assumed to have the sample's mean size. */
const SIZE_SAMPLE_COUNT = 200;
const BASE64_SIZE_RATIO = 4 / 3;
/** A record's field names, ids and dates; its free text is measured. */
const RECORD_OVERHEAD_BYTES = 160;

export interface DataCounts {
  petCount: number;
  /** Pets and badges are not counted. */
  recordCount: number;
  photoCount: number;
}

interface ExportSizeEstimate {
  recordBytes: number;
  photoBytes: number;
}

async function sumScalarQueries(session: Session, selects: string[]): Promise<number> {
  const [row] = await session.connection.query(`SELECT (${selects.join(') + (')})`);
  return Number(row?.[0]);
}

function countRows(session: Session, tables: string[]): Promise<number> {
  return sumScalarQueries(
    session,
    tables.map((table) => `SELECT count(*) FROM ${table}`),
  );
}

export const dataCountsQuery: Query<null, DataCounts> = {
  name: 'dataCounts',
  tables: ENTITY_KINDS,
  run: async (session) => ({
    petCount: await countRows(session, ['pets']),
    recordCount: await countRows(session, OWNER_RECORD_KINDS),
    photoCount: (await listRecordPhotoUris(session)).length,
  }),
};

async function estimateRecordBytes(session: Session): Promise<number> {
  const textBytes = await sumScalarQueries(
    session,
    ENTITY_KINDS.filter((kind) => 'searchText' in getTable(kind)).map(
      (kind) => `SELECT total(length(CAST(searchText AS BLOB))) FROM ${kind}`,
    ),
  );
  return textBytes + (await countRows(session, ENTITY_KINDS)) * RECORD_OVERHEAD_BYTES;
}

export async function estimateExportSize({ database, photos, services }: Store): Promise<ExportSizeEstimate> {
  const recordBytes = await database.read(estimateRecordBytes);
  const photoUris = await database.read(listRecordPhotoUris);
  const stride = Math.ceil(photoUris.length / SIZE_SAMPLE_COUNT);
  const sample = photoUris.filter((_, index) => index % stride === 0);
  let sampleBytes = 0;
  for (const photoUri of sample) {
    sampleBytes += (await services.fileSystem.getSize(photos.getPhotoPath(photoUri))) ?? 0;
  }
  const meanBytes = sampleBytes / Math.max(sample.length, 1);
  return { recordBytes, photoBytes: Math.round(meanBytes * photoUris.length * BASE64_SIZE_RATIO) };
}
