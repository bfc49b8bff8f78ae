import { startAppWithPet, withStore } from './app';
import { addSchedule, giveDose } from './medications';
import { createTestServices } from './testServices';

export const PANEL_URL = '/health?tab=medications';
export const DETAIL_URL = '/medications/detail?id=insulin';

export function startWithInsulin({
  url = PANEL_URL,
  givenDoses = [],
  services = createTestServices(),
  seed = undefined,
} = {}) {
  services.notifications.permission = 'granted';
  return startAppWithPet({
    url,
    services,
    async seed(store, pet) {
      await addSchedule(store, pet);
      for (const dateTime of givenDoses) await giveDose(store, dateTime);
      await seed?.(store, pet);
    },
  });
}

export function readRows(services, sql) {
  return withStore(services, (store) => store.database.read((session) => session.connection.query(sql)));
}

export function readLogs(services) {
  return readRows(services, 'SELECT date, time, status FROM medicationLogs ORDER BY date, time');
}
