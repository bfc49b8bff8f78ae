import type { NotificationResponse } from '../../platform/notifications';
import { getHealthHref, openTab, usePets, useSelectPet } from '../common';

/** Returns the handler that opens the vaccines of a tapped reminder's pet, or Home when that pet was deleted. */
export function useVaccineResponseHandler(): (response: NotificationResponse) => Promise<void> {
  const pets = usePets();
  const selectPet = useSelectPet();
  return async ({ data }) => {
    const pet = pets.find(({ id }) => id === data.petId);
    if (pet) await selectPet(pet.id);
    openTab(pet ? getHealthHref('vaccines') : '/');
  };
}
