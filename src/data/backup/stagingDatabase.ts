import type { DatabaseConnection } from '../../platform/database';
import type { Database } from '../database';
import { ENTITIES, ENTITY_KINDS, type EntityKind, type RecordOf } from '../entities';
import { buildInsertValues, type Column, joinColumnNames, type Row } from '../rowInserts';
import { STAGING_DATABASE_SUFFIX } from './cleanup';
import { type Collection, describeCollection } from './collections';
import { InvalidBackupError } from './errors';
import type { BackupRecord } from './readBackup';
import type { Task } from './task';

/** Batches of one size share a prepared statement. */
const INSERT_ROW_COUNT = 100;
/** Bounds the duration and the memory of a statement that runs over a table. */
const RANGE_ROW_COUNT = 2_000;
const ROWID_COLUMN: Column = { name: 'rowid', mapToDriverValue: (value) => value };

function buildTableSql(kind: EntityKind, { stagedColumns, uniqueKeys }: Collection): string {
  const definitions = [
    ...stagedColumns.map((column) => `"${column.name}" ${column.getSQLType()}`),
    ...[['id'], ...uniqueKeys].map((fields) => `UNIQUE ("${fields.join('", "')}")`),
  ];
  return `DROP TABLE IF EXISTS staging.${kind}; CREATE TABLE staging.${kind} (${definitions.join(', ')});`;
}

/** Adds the derived columns and the `rowid` to each of `records`, in place, because copying slows an import. */
function completeRows<Kind extends EntityKind>(
  kind: Kind,
  records: RecordOf<Kind>[],
  startIndex: number,
): Row[] {
  const { deriveColumns } = ENTITIES[kind];
  return records.map((record, offset) =>
    Object.assign(record, deriveColumns?.(record), { rowid: startIndex + offset }),
  );
}

/**
 * The records of a file that is being imported, in a scratch database that is attached as `staging`.
 * A row's `rowid` is the record's index in its list.
 */
export class StagingDatabase {
  readonly recordCounts = new Map<EntityKind, number>();
  private readonly queues = new Map<EntityKind, BackupRecord[]>();
  private readonly collections = new Map<EntityKind, Collection>();

  constructor(private readonly database: Database) {}

  /** Rejects while another import is attached. */
  async attach(): Promise<void> {
    await this.database.read(async ({ connection }) => {
      const [mainRow] = await connection.query("SELECT file FROM pragma_database_list WHERE name = 'main'");
      await connection.query('ATTACH ? AS staging', [`${mainRow?.[0]}${STAGING_DATABASE_SUFFIX}`]);
    });
  }

  async createTables(): Promise<void> {
    const tableScripts = ENTITY_KINDS.map((kind) => buildTableSql(kind, this.getCollection(kind)));
    // The scratch database is deleted after a crash, so it needs no durability.
    const pragmas = 'PRAGMA staging.journal_mode = MEMORY; PRAGMA staging.synchronous = OFF;';
    await this.database.read(({ connection }) => connection.execute(pragmas + tableScripts.join('')));
  }

  detach(): Promise<void> {
    return this.database.read(({ connection }) => connection.execute('DETACH staging'));
  }

  /** Queues the next records of `kind`. The last partial batch is stored by `finish`. */
  async addRecords(kind: EntityKind, records: BackupRecord[]): Promise<void> {
    const queue = [...(this.queues.get(kind) ?? []), ...records];
    while (queue.length >= INSERT_ROW_COUNT) await this.insertBatch(kind, queue.splice(0, INSERT_ROW_COUNT));
    this.queues.set(kind, queue);
  }

  /** Stores the queued records and checks the references between all records. */
  async finish(task: Task): Promise<void> {
    for (const [kind, queue] of this.queues) {
      if (queue.length > 0) await this.insertBatch(kind, queue.splice(0));
    }
    await this.checkReferences(task);
  }

  /** Refuses the first record that repeats an id or another unique key. */
  private async insertBatch(kind: EntityKind, batch: BackupRecord[]): Promise<void> {
    const batchIndex = this.recordCounts.get(kind) ?? 0;
    const { clause, parameters } = buildInsertValues(
      [ROWID_COLUMN, ...this.getCollection(kind).stagedColumns],
      completeRows(kind, batch, batchIndex),
    );
    await this.database.read(async ({ connection }) => {
      await connection.query(`INSERT OR IGNORE INTO staging.${kind} ${clause}`, parameters);
      const [changeRow] = await connection.query('SELECT changes()');
      if (changeRow?.[0] !== batch.length)
        throw await this.describeDuplicate(connection, kind, batch, batchIndex);
    });
    this.recordCounts.set(kind, batchIndex + batch.length);
  }

  /** Refuses the first record that refers to a record which the file lacks. */
  private async checkReferences(task: Task): Promise<void> {
    for (const { kind, range } of this.listRanges()) {
      for (const { field, parentTable } of this.getCollection(kind).references) {
        await task.yieldControl();
        const [row] = await this.database.read(({ connection }) =>
          connection.query(
            `SELECT rowid, id, "${field}" FROM staging.${kind} WHERE rowid BETWEEN ? AND ?
             AND "${field}" IS NOT NULL AND "${field}" NOT IN (SELECT id FROM staging.${parentTable}) LIMIT 1`,
            range,
          ),
        );
        if (row === undefined) continue;
        const location = { key: kind, index: Number(row[0]), id: String(row[1]) };
        throw new InvalidBackupError({
          code: 'missingReference',
          location,
          field,
          value: JSON.stringify(row[2]),
        });
      }
    }
  }

  /** Replaces the rows of every entity table. The caller holds the transaction. */
  async replaceRecords(connection: DatabaseConnection, task: Task): Promise<void> {
    for (const kind of [...ENTITY_KINDS].reverse()) {
      while ((await connection.query(`SELECT 1 FROM main.${kind} LIMIT 1`)).length > 0) {
        await task.yieldControl();
        await connection.execute(
          `DELETE FROM main.${kind} WHERE rowid IN (SELECT rowid FROM main.${kind} LIMIT ${RANGE_ROW_COUNT})`,
        );
      }
    }
    const ranges = this.listRanges();
    for (const [rangeIndex, { kind, range }] of ranges.entries()) {
      await task.yieldControl();
      await connection.query(this.buildCopySql(kind), range);
      task.reportProgress((rangeIndex + 1) / ranges.length);
    }
  }

  private buildCopySql(kind: EntityKind): string {
    const { stagedColumns, petIdSource } = this.getCollection(kind);
    const names = joinColumnNames(stagedColumns);
    const petId =
      petIdSource && `(SELECT petId FROM main.${petIdSource.kind} WHERE id = staged."${petIdSource.field}")`;
    return `INSERT INTO main.${kind} (${petId ? `${names}, petId` : names})
            SELECT ${petId ? `${names}, ${petId}` : names} FROM staging.${kind} AS staged
            WHERE rowid BETWEEN ? AND ? ORDER BY rowid`;
  }

  /** Covers every staged row with inclusive `rowid` ranges, parents before their children. */
  private listRanges(): { kind: EntityKind; range: [number, number] }[] {
    return ENTITY_KINDS.flatMap((kind) => {
      const length = Math.ceil((this.recordCounts.get(kind) ?? 0) / RANGE_ROW_COUNT);
      return Array.from({ length }, (_, rangeIndex) => ({
        kind,
        range: [rangeIndex * RANGE_ROW_COUNT, (rangeIndex + 1) * RANGE_ROW_COUNT - 1] as [number, number],
      }));
    });
  }

  private getCollection(kind: EntityKind): Collection {
    const collection = this.collections.get(kind) ?? describeCollection(kind);
    this.collections.set(kind, collection);
    return collection;
  }

  private async describeDuplicate(
    connection: DatabaseConnection,
    kind: EntityKind,
    batch: BackupRecord[],
    batchIndex: number,
  ): Promise<InvalidBackupError> {
    const storedRows = await connection.query(`SELECT rowid FROM staging.${kind} WHERE rowid >= ?`, [
      batchIndex,
    ]);
    const storedIndexes = new Set(storedRows.flat());
    const offset = batch.findIndex((_, recordOffset) => !storedIndexes.has(batchIndex + recordOffset));
    const location = { key: kind, index: batchIndex + offset, id: batch[offset]?.id ?? '' };
    const rowsWithId = await connection.query(`SELECT 1 FROM staging.${kind} WHERE id = ? AND rowid < ?`, [
      location.id,
      location.index,
    ]);
    if (rowsWithId.length > 0) return new InvalidBackupError({ code: 'duplicateId', location });
    const field = this.getCollection(kind).uniqueKeys.flat().join(', ');
    return new InvalidBackupError({ code: 'duplicateRecord', location, field });
  }
}
