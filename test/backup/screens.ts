import { readFileSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { checkAllBadges } from '../../src/data/write';
import { pressControl, startApp, withStore } from '../app';
import { createTestServices } from '../testServices';
import { EXAMPLE_PATH, importFile } from './backupFiles';

export const EXPORT_ROW = /^Export JSON/;
/** File work takes real time, while each poll advances the fake clock. */
export const WAIT_OPTIONS = { timeout: 60_000, interval: 5 };

export function waitForText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

export async function startAppWithExample(url = '/settings', services = createTestServices()) {
  await withStore(services, async (store) => {
    await importFile(store, EXAMPLE_PATH);
    await checkAllBadges(store);
  });
  await startApp(services, url);
  return services;
}

export async function chooseFile(services, path) {
  services.documents.pickFile.mockResolvedValue(path);
  await pressControl('Choose a file');
}

export function readSharedBackup(services) {
  const [[path]] = services.sharing.shareFiles.mock.lastCall;
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Holds every file read until the returned function is called. */
export function pauseFileReads(services) {
  const { openReader } = services.fileSystem;
  const { promise, resolve } = Promise.withResolvers();
  services.fileSystem.openReader = (path) => promise.then(() => openReader(path));
  return () => act(async () => resolve());
}
