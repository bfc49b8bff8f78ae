import { usePets } from './contexts';
import { getHealthHref, type HealthTab, openTab } from './routes';
import { useSelectPet } from './writeHooks';

/** Returns a function that selects a pet and opens `tab` of Health. It opens Home when no pet has `petId`. */
export function useOpenHealthTab(tab: HealthTab): (petId: string | undefined) => Promise<void> {
  const pets = usePets();
  const selectPet = useSelectPet();
  return async (petId) => {
    const pet = pets.find(({ id }) => id === petId);
    if (pet) await selectPet(pet.id);
    openTab(pet ? getHealthHref(tab) : '/');
  };
}
