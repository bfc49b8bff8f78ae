import * as z from 'zod';

import { instantSchema } from '../../domain/schemas';
import { type EntityKind, getSchema, type RecordOf } from '../entities';
import { type BackupLocation, InvalidBackupError } from './errors';
import {
  type BackupPhoto,
  backupPhotoSchema,
  type BackupSettings,
  backupSettingsSchema,
  isEntityKind,
  REQUIRED_KEYS,
  SCHEMA_VERSION,
} from './format';
import type { Element, Token } from './jsonSplitter';
import { MAX_RECORD_COUNT } from './limits';
import { parseElement } from './parseElement';
import { type BackupSource, readTokens } from './readTokens';

/** Past this count the file is pre-scanned, so that one over the limit is refused without being staged. */
const PRESCAN_RECORD_COUNT = 100_000;

export type BackupRecord = RecordOf<EntityKind>;

export interface BackupHeader {
  exportedAt: string;
  settings: BackupSettings;
}

/** Receives the valid contents of a file, in file order. */
interface BackupSink {
  addRecords(kind: EntityKind, records: BackupRecord[]): Promise<void>;
  addPhoto(photo: BackupPhoto, location: BackupLocation): Promise<void>;
}

const compiledSchemas = new Map<EntityKind, z.ZodType<BackupRecord>>();

function getCompiledSchema(kind: EntityKind): z.ZodType<BackupRecord> {
  const schema = compiledSchemas.get(kind) ?? z.compile(getSchema(kind));
  compiledSchemas.set(kind, schema);
  return schema;
}

function isListKey(key: string): boolean {
  return key === 'photos' || isEntityKind(key);
}

function checkVersion(element: Element): void {
  const version = parseElement(element, z.int().min(1), { key: 'schemaVersion' });
  if (version > SCHEMA_VERSION) throw new InvalidBackupError({ code: 'newerVersion' });
}

/** Checks the version and the record count without parsing any record. */
async function prescanBackup(source: BackupSource): Promise<void> {
  let recordCount = 0;
  await readTokens(source, (token) => {
    if (token.type === 'value' && token.key === 'schemaVersion') checkVersion(token.element);
    if (token.type !== 'items' || !isListKey(token.key)) return;
    if (isEntityKind(token.key)) recordCount += token.elements.length;
    if (Math.max(recordCount, token.startIndex + token.elements.length) > MAX_RECORD_COUNT) {
      throw new InvalidBackupError({ code: 'tooManyRecords', limit: MAX_RECORD_COUNT });
    }
  });
}

class BackupReader {
  private readonly seenKeys = new Set<string>();
  private readonly header: Partial<BackupHeader> = {};
  private itemCount = 0;
  private isPrescanned = false;

  constructor(
    private readonly source: BackupSource,
    private readonly sink: BackupSink,
  ) {}

  async read(): Promise<BackupHeader> {
    const { fileSystem, path, task } = this.source;
    const fileSize = (await fileSystem.getSize(path)) || Infinity;
    try {
      await readTokens(
        this.source,
        (token) => this.handleToken(token),
        (byteCount) => task.reportProgress(byteCount / fileSize),
      );
    } catch (error) {
      // The version may follow records that only a newer app understands, and it is the more useful cause.
      const isRecordProblem = error instanceof InvalidBackupError && error.problem.location !== undefined;
      if (isRecordProblem && !this.seenKeys.has('schemaVersion')) await this.prescanOnce();
      throw error;
    }
    const missingKey = REQUIRED_KEYS.find((key) => !this.seenKeys.has(key));
    const { exportedAt, settings } = this.header;
    if (missingKey || !exportedAt || !settings) {
      throw new InvalidBackupError({ code: 'missingKey', field: missingKey });
    }
    return { exportedAt, settings };
  }

  private async prescanOnce(): Promise<void> {
    if (this.isPrescanned) return;
    this.isPrescanned = true;
    await prescanBackup(this.source);
  }

  private async handleToken(token: Token): Promise<void> {
    const { key } = token;
    if (token.type === 'items') return this.handleItems(key, token.elements, token.startIndex);
    if (token.type === 'value') return this.handleValue(key, token.element);
    if (!isListKey(key) && !REQUIRED_KEYS.includes(key)) return;
    if (token.type === 'listStart') {
      if (!isListKey(key))
        throw new InvalidBackupError({ code: 'invalidValue', location: { key }, value: '[…]' });
    } else if (this.seenKeys.has(key)) {
      throw new InvalidBackupError({ code: 'duplicateKey', location: { key } });
    }
    this.seenKeys.add(key);
  }

  private handleValue(key: string, element: Element): void {
    if (key === 'schemaVersion') {
      checkVersion(element);
    } else if (key === 'exportedAt') {
      this.header.exportedAt = parseElement(element, instantSchema, { key });
    } else if (key === 'settings') {
      this.header.settings = parseElement(element, backupSettingsSchema, { key });
    } else {
      const isOmitted = parseElement(element, z.unknown(), { key }) === null && !REQUIRED_KEYS.includes(key);
      if (isListKey(key) && !isOmitted) throw new InvalidBackupError({ code: 'notList', location: { key } });
    }
  }

  private async handleItems(key: string, elements: Element[], startIndex: number): Promise<void> {
    function parseItems<Output>(schema: z.ZodType<Output>): Output[] {
      return elements.map((element, offset) =>
        parseElement(element, schema, { key, index: startIndex + offset }),
      );
    }

    if (isListKey(key)) this.itemCount += elements.length;
    if (this.itemCount > PRESCAN_RECORD_COUNT) await this.prescanOnce();

    if (isEntityKind(key)) {
      await this.sink.addRecords(key, parseItems(getCompiledSchema(key)));
    } else if (key === 'photos') {
      for (const [offset, photo] of parseItems(backupPhotoSchema).entries()) {
        await this.sink.addPhoto(photo, { key, index: startIndex + offset, id: photo.uri });
      }
    } else {
      parseItems(z.unknown());
    }
  }
}

/** Streams and validates a backup file in bounded memory. Checks that span records are the sink's. */
export function readBackup(source: BackupSource, sink: BackupSink): Promise<BackupHeader> {
  return new BackupReader(source, sink).read();
}
