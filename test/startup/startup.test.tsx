import '../nativeModules';

import { globSync } from 'node:fs';
import { resolve } from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { pressControl, startApp, waitUntilIdle, withStore } from '../app';
import { createTestServices } from '../testServices';

const DEFERRED_PATTERNS = [
  'src/features/check-ins/MapScreen.tsx',
  'src/features/check-ins/{map,form}/**/*.ts{,x}',
  'src/features/{memoir,vet-report}/**/*.ts{,x}',
  'src/features/backup/{Export,Import}Screen.tsx',
  'src/data/backup/*.ts',
  'src/domain/geography/{land.ts,cities.ts,clusters.ts,*.json}',
  'src/platform/native/MapLibreView.tsx',
];
/** An `index.ts` only re-exports, and the backup clean-up runs at every launch. */
const EXEMPT_PATTERNS = ['**/index.ts', 'src/data/backup/cleanup.ts'];
const DEFERRED_PACKAGES = ['@maplibre/maplibre-react-native', 'supercluster', 'd3-geo'];
/** Longer than the delay of every background task. */
const STARTUP_DURATION_MS = 10_000;

const services = createTestServices();
const evaluatedModules = [];

function recordEvaluation(name, specifier) {
  jest.doMock(specifier, () => {
    evaluatedModules.push(name);
    return jest.requireActual(specifier);
  });
}

/** Uses a separate module registry, because saving a check-in evaluates the city aliases. */
function seedDatabase() {
  return jest.isolateModulesAsync(async () => {
    const { DATASET_SHAPES, generateDataset, loadDataset } = require('../datasets');
    const dataset = generateDataset(DATASET_SHAPES.oneYear, { today: '2026-06-14' });
    await withStore(services, (store) => loadDataset(store, dataset));
  });
}

test.each(DEFERRED_PATTERNS)('%s matches a file', (pattern) => {
  expect(globSync(pattern)).not.toEqual([]);
});

// One test, because a module is evaluated only once.
test('start-up evaluates no deferred module and reads no asset until the map opens', async () => {
  await seedDatabase();
  globSync(DEFERRED_PATTERNS, { exclude: EXEMPT_PATTERNS }).forEach((path) =>
    recordEvaluation(path, resolve(path)),
  );
  DEFERRED_PACKAGES.forEach((name) => recordEvaluation(name, name));

  require('../../src/platform/native/createNativeServices').createNativeServices();
  await startApp(services);
  await screen.findByRole('button', { name: /^Badges/ });
  await act(() => jest.advanceTimersByTimeAsync(STARTUP_DURATION_MS));
  await waitUntilIdle();
  expect(evaluatedModules).toEqual([]);
  expect(services.assets.readText).not.toHaveBeenCalled();

  await pressControl('Map', 'tab');
  expect(evaluatedModules).toContain('src/features/check-ins/MapScreen.tsx');
});
