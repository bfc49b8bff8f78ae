import { getHealthHref, openTab, usePets, useSelectPet } from '../common';

/** Returns a function that selects a pet and opens its vaccines. It opens Home when that pet no longer exists. */
export function useOpenVaccines(): (petId: string | undefined) => Promise<void> {
  const pets = usePets();
  const selectPet = useSelectPet();
  return async (petId) => {
    const pet = pets.find(({ id }) => id === petId);
    if (pet) await selectPet(pet.id);
    openTab(pet ? getHealthHref('vaccines') : '/');
  };
}
