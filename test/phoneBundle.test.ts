import metroConfig from '../metro.config';
import { listBundleViolations, MAX_BYTECODE_BYTES, rankSourceOwners } from '../scripts/phoneBundle';

const BUNDLE = { bytecodeBytes: MAX_BYTECODE_BYTES, sources: [], sourcesContent: [] };

it.each([
  '/dev/fakes/device.ts',
  '/node_modules/react-dom/index.js',
  '/node_modules/maplibre-gl/dist/maplibre-gl.js',
])('rejects %s', (source) => {
  expect(listBundleViolations({ ...BUNDLE, sources: [source] })).toEqual([expect.stringContaining(source)]);
});

it('accepts sources with similar names', () => {
  const sources = [
    '/node_modules/expo/src/dev/index.ts',
    '/node_modules/@maplibre/maplibre-gl-style-spec/index.js',
  ];
  expect(listBundleViolations({ ...BUNDLE, sources })).toEqual([]);
});

it('rejects bytecode over the limit', () => {
  expect(listBundleViolations({ ...BUNDLE, bytecodeBytes: MAX_BYTECODE_BYTES + 1 })).toHaveLength(1);
});

it('ranks packages and project directories by source length', () => {
  const sources = ['/src/ui/Text.tsx', '/node_modules/@scope/name/a.js', '/node_modules/@scope/name/b.js'];
  expect(rankSourceOwners({ ...BUNDLE, sources, sourcesContent: ['123', '12', '12'] })).toEqual([
    ['@scope/name', 4],
    ['src/ui', 3],
  ]);
});

it('bundles with the transform that test/startup/transformer.js applies', async () => {
  const { transform } = await metroConfig.transformer.getTransformOptions();
  expect(transform).toEqual({ experimentalImportSupport: false, inlineRequires: true });
});
