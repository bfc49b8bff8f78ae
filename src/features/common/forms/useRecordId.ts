import { useState } from 'react';

import { createId } from '../../../domain/ids';
import { usePlatform } from '../../../platform/PlatformContext';

/** Returns the id under which a form saves, so that its live queries can exclude the record even once it is saved. */
export function useRecordId(storedRecord: { id: string } | null): string {
  const { clock } = usePlatform();
  const [id] = useState(() => storedRecord?.id ?? createId(clock.getNow()));
  return id;
}
