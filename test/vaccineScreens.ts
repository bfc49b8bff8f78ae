import { currentDosesQuery } from '../src/data/repositories/vaccines';
import { withStore } from './app';
import { createTestServices } from './testServices';
import { addDoseDueOn } from './vaccines';

export function listCurrentDoses(services, pet) {
  return withStore(services, (store) =>
    store.database.read((session) => currentDosesQuery.run(session, pet.id)),
  );
}

export function listReminderInstants(services) {
  return [...services.notifications.pending.values()].map(({ trigger }) => new Date(trigger.timestamp));
}

export function createServicesWithPermission(permission) {
  const services = createTestServices();
  services.notifications.permission = permission;
  return services;
}

export function seedUpcomingDose(store, pet) {
  return addDoseDueOn(store, pet, '2026-06-20');
}
