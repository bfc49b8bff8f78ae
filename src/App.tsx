import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { PlatformContext } from './platform/PlatformContext';
import type { PlatformServices } from './platform/services';

const routeContext = require.context('./app');

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <PlatformContext value={services}>
      <ExpoRoot context={routeContext} />
    </PlatformContext>
  );
}
