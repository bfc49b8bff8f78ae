import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewServices } from './fakes/createPreviewServices';
import { readPreviewOptions } from './previewOptions';
import { seedEmptyStorage } from './sample';
import { createServiceHarness } from './serviceHarness';

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  // Faults start after seeding, which they would otherwise break.
  const { services, controls } = await createPreviewServices({ ...options, faults: [] });
  if (options.dataset) await seedEmptyStorage(services, options.dataset);
  options.faults.forEach((fault) => controls.injectFault(fault));
  window.previewControls = controls;
  if (options.harness) window.serviceHarness = createServiceHarness(services);
  else registerRootComponent(() => <App services={services} />);
}

void startPreview();
