import { router, useFocusEffect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { CurrentPetContext, useDeviceState, usePets } from '../common';
import { FirstRunScreen } from '../pets';

const ROUTES_WITHOUT_PET = ['pets/edit', 'backup/import', 'backup/export', '+not-found'];

/** `Redirect` would replace the route, which stacks a second Home on the first. */
function DismissToHome(): null {
  useFocusEffect(() => router.dismissTo('/'));
  return null;
}

/** Provides the selected pet to a route, and keeps routes that need one from rendering without it. */
export function PetGate({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const pets = usePets();
  const { selectedPetId } = useDeviceState();
  const pet = pets.find((candidate) => candidate.id === selectedPetId) ?? pets[0] ?? null;

  if (pet !== null || ROUTES_WITHOUT_PET.includes(routeName))
    return <CurrentPetContext value={pet}>{children}</CurrentPetContext>;
  return routeName === '(tabs)' ? <FirstRunScreen /> : <DismissToHome />;
}
