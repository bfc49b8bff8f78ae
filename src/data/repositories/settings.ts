import {
  createDefaultSettings,
  type DeviceState,
  deviceStateSchema,
  type Settings,
  settingsSchema,
} from '../../domain/schemas';
import type { Session } from '../database';
import type { Query } from '../query';

type KeyValueTable = 'settings' | 'deviceState';

export interface Preferences {
  settings: Settings;
  deviceState: DeviceState;
}

async function readValues(session: Session, table: KeyValueTable): Promise<Record<string, unknown>> {
  const rows = await session.connection.query(`SELECT key, value FROM ${table}`);
  return Object.fromEntries(rows.map(([key, value]) => [key, JSON.parse(String(value))]));
}

/** Upserts all of `values` in one statement. */
export async function writeValues(session: Session, table: KeyValueTable, values: object): Promise<void> {
  const entries = Object.entries(values);
  if (entries.length === 0) return;
  await session.connection.query(
    `INSERT OR REPLACE INTO ${table} (key, value) VALUES ${entries.map(() => '(?, ?)').join(', ')}`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Stores the default of each setting that has no value yet, so that travel does not change the currency. */
export async function initializeSettings(session: Session, currency: string): Promise<void> {
  const storedValues = await readValues(session, 'settings');
  const missingEntries = Object.entries(createDefaultSettings(currency)).filter(
    ([key]) => !(key in storedValues),
  );
  await writeValues(session, 'settings', Object.fromEntries(missingEntries));
}

export async function readSettings(session: Session): Promise<Settings> {
  return settingsSchema.parse(await readValues(session, 'settings'));
}

export async function readDeviceState(session: Session): Promise<DeviceState> {
  return deviceStateSchema.parse(await readValues(session, 'deviceState'));
}

export const preferencesQuery: Query<null, Preferences> = {
  name: 'preferences',
  tables: ['settings', 'deviceState'],
  run: async (session) => ({
    settings: await readSettings(session),
    deviceState: await readDeviceState(session),
  }),
};
