import type { FileWriter } from '../../platform/fileSystem';
import type { Session } from '../database';
import { ENTITY_KINDS, type EntityKind } from '../entities';
import { listRecordPhotoUris } from '../photoCleanup';
import { readSettings } from '../repositories/settings';
import { joinColumnNames } from '../rowInserts';
import type { Store } from '../store';
import { describeCollection } from './collections';
import { SCHEMA_VERSION } from './format';
import type { Task } from './task';

const WRITE_BUFFER_BYTES = 1024 * 1024;
const PAGE_ROW_COUNT = 500;
const RECORD_PROGRESS_SHARE = 0.1;

export interface WrittenBackup {
  exportedAt: string;
  /** Rows of every entity table. */
  rowCount: number;
  photoCount: number;
  /** Referenced photos whose file is gone. */
  missingPhotoCount: number;
}

/** Writes a backup with one record or photo per line. */
class BackupWriter {
  readonly written: WrittenBackup = { exportedAt: '', rowCount: 0, photoCount: 0, missingPhotoCount: 0 };
  private readonly encoder = new TextEncoder();
  /** Reused, because a new buffer per photo raises the peak memory until it is collected. */
  private readonly buffer = new Uint8Array(WRITE_BUFFER_BYTES);

  constructor(
    private readonly store: Store,
    private readonly file: FileWriter,
    private readonly task: Task,
  ) {}

  async writeText(text: string): Promise<void> {
    for (let offset = 0; offset < text.length;) {
      const { read, written } = this.encoder.encodeInto(text.slice(offset), this.buffer);
      await this.file.write(this.buffer.subarray(0, written));
      offset += read;
    }
  }

  async writeRecords(session: Session): Promise<void> {
    const exportedAt = this.store.services.clock.getNow().toISOString();
    this.written.exportedAt = exportedAt;
    const settings = JSON.stringify({ ...(await readSettings(session)), schemaVersion: SCHEMA_VERSION });
    await this.writeText(
      `{"schemaVersion":${SCHEMA_VERSION},\n"exportedAt":"${exportedAt}",\n"settings":${settings}`,
    );
    for (const [kindIndex, kind] of ENTITY_KINDS.entries()) {
      await this.writeCollection(session, kind);
      this.task.reportProgress((RECORD_PROGRESS_SHARE * (kindIndex + 1)) / ENTITY_KINDS.length);
    }
  }

  async writePhotos(photoUris: string[]): Promise<void> {
    const { fileSystem } = this.store.services;
    await this.writeText(',\n"photos":[');
    for (const [index, uri] of photoUris.entries()) {
      await this.task.yieldControl();
      const path = this.store.photos.getPhotoPath(uri);
      if ((await fileSystem.getSize(path)) === null) {
        this.written.missingPhotoCount += 1;
        continue;
      }
      const separator = this.written.photoCount === 0 ? '\n' : ',\n';
      const md5 = await fileSystem.getMd5(path);
      await this.writeText(`${separator}{"uri":${JSON.stringify(uri)},"md5":"${md5}","base64":"`);
      // Concatenating the base64 text would copy it.
      await this.writeText(await fileSystem.readBase64(path));
      await this.writeText('"}');
      this.written.photoCount += 1;
      this.task.reportProgress(
        RECORD_PROGRESS_SHARE + ((1 - RECORD_PROGRESS_SHARE) * index) / photoUris.length,
      );
    }
    await this.writeText(']');
  }

  private async writeCollection({ connection }: Session, kind: EntityKind): Promise<void> {
    const { fieldColumns } = describeCollection(kind);
    const sql = `SELECT ${joinColumnNames(fieldColumns)}, rowid FROM ${kind}
                 WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}`;
    await this.writeText(`,\n"${kind}":[`);
    let separator = '\n';
    let rows = await connection.query(sql, [0]);
    while (rows.length > 0) {
      await this.task.yieldControl();
      const lines = rows.map((row) => {
        const record: Record<string, unknown> = {};
        fieldColumns.forEach((column, index) => {
          if (row[index] !== null) record[column.name] = column.mapFromDriverValue(row[index]);
        });
        return JSON.stringify(record);
      });
      await this.writeText(separator + lines.join(',\n'));
      separator = ',\n';
      this.written.rowCount += rows.length;
      rows = await connection.query(sql, [Number(rows.at(-1)?.at(-1))]);
    }
    await this.writeText(']');
  }
}

/** The caller holds the maintenance mutex, so no photo of the snapshot is deleted before it is written. */
export async function writeBackup(
  store: Store,
  path: string,
  includePhotos: boolean,
  task: Task,
): Promise<WrittenBackup> {
  const file = await store.services.fileSystem.openWriter(path);
  try {
    const writer = new BackupWriter(store, file, task);
    // Holding the database mutex makes the records and the photo list one snapshot. Photo files never change.
    const photoUris = await store.database.read(async (session) => {
      await writer.writeRecords(session);
      return includePhotos ? listRecordPhotoUris(session) : null;
    });
    if (photoUris) await writer.writePhotos(photoUris);
    await writer.writeText('}\n');
    return writer.written;
  } finally {
    await file.close();
  }
}
