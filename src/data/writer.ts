import { eq, inArray, sql } from 'drizzle-orm';

import type { BadgeRule } from '../domain/badges';
import { toCalendarDate } from '../domain/dates';
import { createId } from '../domain/ids';
import {
  type BadgeUnlock,
  type DeviceState,
  deviceStateSchema,
  type Settings,
  settingsSchema,
} from '../domain/schemas';
import type { Session } from './database';
import {
  ENTITIES,
  ENTITY_KINDS,
  type EntityKind,
  getSchema,
  getTable,
  listPhotoUris,
  type RecordInput,
  type RecordOf,
  type TableName,
} from './entities';
import { findNewlyMetRules, listRulesAffectedBy } from './repositories/badges';
import { deleteRecordDrafts } from './repositories/drafts';
import { findRow } from './repositories/records';
import { readDeviceState, readSettings, writeValues } from './repositories/settings';
import { insertRows, type Row, upsertRow } from './rowInserts';
import type { Store } from './store';
import { medicationSchedules } from './tables';

/** Input without an `id` creates a record; input with one replaces that record. */
export type SaveInput<Kind extends EntityKind> = Omit<RecordInput<Kind>, 'id'> & { id?: string };

/** Everything that a delete changed, which `restore` reverts. */
export interface Deletion {
  /** The store's `importCount` at the time of the delete. */
  importCount: number;
  /** Parents before their children. */
  rowGroups: { kind: EntityKind; rows: Row[] }[];
  /** The schedules whose link to a deleted illness case was cleared. */
  unlinkedSchedules?: { caseId: string; scheduleIds: string[] };
}

/** The operations available inside one write transaction. It records what they changed. */
export class Writer {
  readonly changedTables = new Set<TableName>();
  readonly unlockedBadges: BadgeUnlock[] = [];

  constructor(
    private readonly store: Store,
    readonly session: Session,
  ) {}

  /** Validates and stores a record, and unlocks the badges that it earns. */
  async save<Kind extends EntityKind>(kind: Kind, input: SaveInput<Kind>): Promise<RecordOf<Kind>> {
    const record = getSchema(kind).parse({
      ...input,
      id: input.id ?? createId(this.store.services.clock.getNow()),
    });
    const petId = await this.findPetId(kind, record);
    const row: Row = { ...record, ...ENTITIES[kind].deriveColumns?.(record), petId };
    await upsertRow(this.session, kind, row);
    this.changedTables.add(kind);
    await this.unlockBadges(petId, listRulesAffectedBy(kind));
    return record;
  }

  /** Saves the stored record `id` with `changes` applied, so that fields a form does not show stay current. */
  async update<Kind extends EntityKind>(
    kind: Kind,
    id: string,
    changes: Partial<RecordOf<Kind>>,
  ): Promise<RecordOf<Kind>> {
    const row = await findRow(this.session, kind, id);
    if (row === null) throw new Error(`Cannot update the missing record ${id} in ${kind}.`);
    return this.save(kind, { ...row, ...changes } as unknown as SaveInput<Kind>);
  }

  /** Deletes a record with its children. The deletion of a missing record has no row groups. */
  async remove(kind: EntityKind, id: string): Promise<Deletion> {
    const row = await findRow(this.session, kind, id);
    const deletion: Deletion = { importCount: this.store.importCount, rowGroups: [] };
    if (row === null) return deletion;
    deletion.rowGroups.push({ kind, rows: [row] });
    // Deleting a pet is confirmed instead of undone, so its records are not read into memory.
    if (kind === 'pets') ENTITY_KINDS.forEach((childKind) => this.changedTables.add(childKind));
    else deletion.rowGroups.push(...(await this.findChildRows(kind, id)));
    if (kind === 'illnessCases') deletion.unlinkedSchedules = await this.unlinkSchedules(id);

    const table = getTable(kind);
    await this.session.delete(table).where(eq(table.id, id));
    for (const group of deletion.rowGroups) {
      this.changedTables.add(group.kind);
      await deleteRecordDrafts(this.session, group.kind, group.rows as { id: string }[], id);
      this.store.photos.retainPhotos(
        group.rows.flatMap((deletedRow) => listPhotoUris(group.kind, deletedRow)),
      );
    }
    return deletion;
  }

  /** Does nothing when an import has since replaced the data that the rows belonged to. */
  async restore({ importCount, rowGroups, unlinkedSchedules }: Deletion): Promise<void> {
    if (importCount !== this.store.importCount) return;
    for (const { kind, rows } of rowGroups) {
      await insertRows(this.session, kind, rows);
      this.changedTables.add(kind);
    }
    if (unlinkedSchedules) {
      await this.session
        .update(medicationSchedules)
        .set({ caseId: unlinkedSchedules.caseId })
        .where(inArray(medicationSchedules.id, unlinkedSchedules.scheduleIds));
      this.changedTables.add('medicationSchedules');
    }
  }

  async unlockBadges(petId: string, rules: BadgeRule[]): Promise<void> {
    const now = this.store.services.clock.getNow();
    for (const rule of await findNewlyMetRules(this.session, rules, petId, toCalendarDate(now))) {
      this.unlockedBadges.push(
        await this.save('badgeUnlocks', { petId, badgeKey: rule.key, unlockedAt: now.toISOString() }),
      );
    }
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await writeValues(
      this.session,
      'settings',
      settingsSchema.parse({ ...(await readSettings(this.session)), ...changes }),
    );
    this.changedTables.add('settings');
  }

  async updateDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await writeValues(
      this.session,
      'deviceState',
      deviceStateSchema.parse({ ...(await readDeviceState(this.session)), ...changes }),
    );
    this.changedTables.add('deviceState');
  }

  private async findPetId(kind: EntityKind, record: Row): Promise<string> {
    const { parent } = ENTITIES[kind];
    if (parent === undefined) return String(record.id);
    const parentId = String(record[parent.field]);
    if (parent.kind === 'pets') return parentId;
    const parentRow = await findRow(this.session, parent.kind, parentId);
    if (parentRow === null)
      throw new Error(`${kind}.${parent.field} refers to the missing record ${parentId}.`);
    return this.findPetId(parent.kind, parentRow);
  }

  private async findChildRows(kind: EntityKind, id: string): Promise<Deletion['rowGroups']> {
    const rowGroups: Deletion['rowGroups'] = [];
    for (const childKind of ENTITY_KINDS) {
      const { parent } = ENTITIES[childKind];
      if (parent?.kind !== kind) continue;
      const rows = await this.session
        .select()
        .from(getTable(childKind))
        .where(sql`${sql.identifier(parent.field)} = ${id}`);
      rowGroups.push({ kind: childKind, rows });
    }
    return rowGroups;
  }

  private async unlinkSchedules(caseId: string): Promise<Deletion['unlinkedSchedules']> {
    const schedules = await this.session
      .update(medicationSchedules)
      .set({ caseId: null })
      .where(eq(medicationSchedules.caseId, caseId))
      .returning({ id: medicationSchedules.id });
    this.changedTables.add('medicationSchedules');
    return { caseId, scheduleIds: schedules.map((schedule) => schedule.id) };
  }
}
