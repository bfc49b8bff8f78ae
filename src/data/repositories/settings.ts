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

const STORED_VALUES_SQL = `SELECT
  (SELECT json_group_object(key, json(value)) FROM settings),
  (SELECT json_group_object(key, json(value)) FROM deviceState)`;

/** Returns the values of both tables, not yet validated. */
async function readStoredValues(session: Session): Promise<Record<KeyValueTable, object>> {
  const [row] = await session.connection.query(STORED_VALUES_SQL);
  const [settingsJson, deviceStateJson] = row as [string, string];
  return { settings: JSON.parse(settingsJson), deviceState: JSON.parse(deviceStateJson) };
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

/**
 * Stores the default of each setting that has no value yet, so that travel does not change the currency. Returns the
 * device state, which the same statement reads.
 */
export async function initializePreferences(session: Session, currency: string): Promise<DeviceState> {
  const { settings, deviceState } = await readStoredValues(session);
  const missingEntries = Object.entries(createDefaultSettings(currency)).filter(
    ([key]) => !(key in settings),
  );
  await writeValues(session, 'settings', Object.fromEntries(missingEntries));
  return deviceStateSchema.parse(deviceState);
}

export async function readSettings(session: Session): Promise<Settings> {
  return settingsSchema.parse((await readStoredValues(session)).settings);
}

export async function readDeviceState(session: Session): Promise<DeviceState> {
  return deviceStateSchema.parse((await readStoredValues(session)).deviceState);
}

export const preferencesQuery: Query<null, Preferences> = {
  name: 'preferences',
  tables: ['settings', 'deviceState'],
  async run(session) {
    const { settings, deviceState } = await readStoredValues(session);
    return { settings: settingsSchema.parse(settings), deviceState: deviceStateSchema.parse(deviceState) };
  },
};
