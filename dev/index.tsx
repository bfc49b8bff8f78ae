import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewServices } from './fakes/createPreviewServices';
import { readPreviewOptions } from './previewOptions';

async function startPreview(): Promise<void> {
  const { services, controls } = await createPreviewServices(readPreviewOptions());
  window.previewControls = controls;
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
