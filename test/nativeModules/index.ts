/**
 * Replaces the Swift and Kotlin side of each library, so that its JavaScript runs unchanged. Import this before the code
 * under test. Modules that are not listed keep jest-expo's mocks, such as expo-file-system's in-memory disk.
 */
import { TurboModuleRegistry } from 'react-native';

import { version } from '../../package.json';
import { mapLibreModules } from './mapLibre';
import { createNotificationModules } from './notifications';
import { sqliteModule } from './sqlite';

// jest-expo replaces the JavaScript side of this entry point too.
jest.unmock('expo-file-system/legacy');

/** Lists the in-memory disk, which is loaded on first use so that it sees the modules of this file. */
async function readDirectoryAsync(uri) {
  const { Directory } = jest.requireActual('expo-file-system');
  return new Directory(uri).list().map(({ name }) => name);
}

function createDialogModule() {
  return { open: jest.fn(), dismiss: jest.fn() };
}

export const notificationCenter = createNotificationModules();

export const nativeModules = {
  ...notificationCenter.modules,
  ...mapLibreModules,
  Appearance: {
    getColorScheme: () => 'light',
    setColorScheme: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  BackupExclusion: { excludeFromBackup: jest.fn() },
  ExpoAsset: { downloadAsync: jest.fn() },
  ExpoGo: null,
  ExpoUpdates: null,
  ExpoSQLite: sqliteModule,
  ExpoHaptics: { selectionAsync: jest.fn(), notificationAsync: jest.fn() },
  ExpoImage: { configureCache: jest.fn() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoLocalization: { getLocales: jest.fn(), getCalendars: jest.fn() },
  ExpoNetwork: { getNetworkStateAsync: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
  ExpoPrint: { printToFileAsync: jest.fn() },
  ExpoMediaLibraryNext: {
    requestPermissionsAsync: jest.fn(),
    Asset: Object.assign(jest.fn(), { create: jest.fn() }),
    Album: jest.fn(),
    Query: jest.fn(),
  },
  ExponentFileSystem: { readDirectoryAsync },
  ExponentConstants: { manifest: { version } },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
  },
  LocationModuleNext: { requestForegroundPermissions: jest.fn(), getPosition: jest.fn() },
  RNCDatePicker: createDialogModule(),
  RNCTimePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNViewShot: { captureRef: jest.fn() },
};

/** Added to expo-file-system's own mock, whose pickers always succeed. */
export const filePickers = { pickFileAsync: jest.fn(), pickDirectoryAsync: jest.fn() };

export const reloadApp = jest.fn();

function preferFake(getModule) {
  return (name) => {
    if (name === 'FileSystem') return Object.assign(getModule(name), filePickers);
    return name in nativeModules ? nativeModules[name] : getModule(name);
  };
}

// jest-expo has replaced this package with a plain object, which `expo` re-exports.
const modulesCore = jest.requireMock('expo-modules-core');
Object.assign(modulesCore, {
  reloadAppAsync: reloadApp,
  requireNativeModule: preferFake(modulesCore.requireNativeModule),
  requireOptionalNativeModule: preferFake(modulesCore.requireOptionalNativeModule),
});
Object.assign(TurboModuleRegistry, {
  get: preferFake(TurboModuleRegistry.get),
  getEnforcing: preferFake(TurboModuleRegistry.getEnforcing),
});

beforeEach(() => jest.clearAllMocks());
