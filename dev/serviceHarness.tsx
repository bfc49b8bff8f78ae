// Installs the loader of lazy chunks, such as the map's.
import 'expo';

import { type ComponentType, createRef, type ReactElement, type RefObject } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { View, type ViewInstance, type ViewStyle } from 'react-native';

import type { PlatformServices } from '../src/platform/services';
import { type ComponentProbe, createComponentProbe } from '../test/contracts/componentProbe';

/** Available as `window.serviceHarness` with the URL option `harness`, for the suites in `e2e/contracts`. */
interface ServiceHarness {
  services: PlatformServices;
  createProbe(Component: ComponentType): ComponentProbe;
  mountView(style: ViewStyle): RefObject<ViewInstance | null>;
}

export function createServiceHarness(services: PlatformServices): ServiceHarness {
  const root = createRoot(document.getElementById('root')!);
  const renderElement = (element: ReactElement): void => flushSync(() => root.render(element));
  return {
    services,
    createProbe: (Component) => createComponentProbe(Component, renderElement),
    mountView(style) {
      const view = createRef<ViewInstance>();
      renderElement(<View ref={view} style={style} />);
      return view;
    },
  };
}

declare global {
  interface Window {
    serviceHarness: ServiceHarness;
  }
}
