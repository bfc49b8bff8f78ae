import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TextInput } from 'react-native';

import { readAssetText } from './assets';
import { FakeNotifications } from './services/fakeNotifications';
import { MapView } from './services/map';
import { createImageFile, createTestStorageServices } from './store';

function TestPicker({ label, value, minimumDate, maximumDate, onChange, onClose }) {
  function pickValue(text) {
    onChange(text);
    onClose();
  }
  return (
    <TextInput
      aria-label={`${label} picker`}
      value={value}
      onChangeText={pickValue}
      {...{ minimumDate, maximumDate }}
    />
  );
}

function createListenerSet() {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
    emitToLatest: () => [...listeners].at(-1)?.(),
  };
}

export function createPickResult(photoCount = 1, metadata = {}) {
  const photos = Array.from({ length: photoCount }, () => ({
    path: createImageFile(),
    takenOn: null,
    coordinates: null,
    ...metadata,
  }));
  return { status: 'picked', photos };
}

/** Real SQLite and files, a settable clock, and `jest.fn` stand-ins that succeed unless a test changes them. */
export function createTestServices({ now = undefined, locale = {} } = {}) {
  const storageServices = createTestStorageServices(now);
  const foreground = createListenerSet();
  const backButton = createListenerSet();

  function writeCacheFile(extension, content) {
    const path = join(storageServices.fileSystem.cacheDirectory, `${randomUUID()}.${extension}`);
    writeFileSync(path, content);
    return path;
  }

  return {
    ...storageServices,
    assets: { readText: jest.fn(async (name) => readAssetText(name)) },
    device: {
      appVersion: '1.0.0',
      getLocale: () => ({ languageTag: 'en-GB', currency: 'USD', decimalSeparator: '.', ...locale }),
      useFontScale: () => 1,
      useIsOffline: jest.fn(() => false),
      setColorScheme: jest.fn(),
      subscribeToForeground: foreground.subscribe,
      emitForeground: foreground.emit,
      interceptBackButton: backButton.subscribe,
      pressBackButton: backButton.emitToLatest,
      openSystemSettings: jest.fn(async () => undefined),
      dialPhoneNumber: jest.fn(async () => undefined),
      deferReload: jest.fn(() => jest.fn()),
      keepAwakeDuring: jest.fn((task) => task()),
    },
    haptics: { playFeedback: jest.fn() },
    photoPicker: {
      pickPhotos: jest.fn(async () => createPickResult()),
      takePendingPhotos: jest.fn(async () => []),
    },
    notifications: new FakeNotifications(),
    location: {
      getCurrentLocation: jest.fn(async () => ({
        status: 'located',
        coordinates: { lat: 30.25, lng: 120.16 },
      })),
    },
    sharing: { shareFiles: jest.fn(async () => 'shared'), saveImagesToLibrary: jest.fn(async () => 'saved') },
    documents: { pickFile: jest.fn(async () => null), saveToDirectory: null },
    viewCapture: {
      getPixelRatio: () => 3,
      captureView: jest.fn(async () => writeCacheFile('png', 'captured view')),
    },
    pdfPrinter: { printToFile: jest.fn(async (html) => writeCacheFile('pdf', html)) },
    mapTileCache: { clearTiles: jest.fn(async () => undefined) },
    MapView,
    DatePicker: TestPicker,
    TimePicker: TestPicker,
  };
}
