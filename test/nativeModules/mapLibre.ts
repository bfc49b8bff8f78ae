/** The package requires these when it is imported, and the app never calls them. */
const UNUSED_MODULE_NAMES = [
  'MLRNGeoJSONSourceModule',
  'MLRNImagesModule',
  'MLRNLocationModule',
  'MLRNMapViewModule',
  'MLRNNetworkModule',
  'MLRNStaticMapModule',
  'MLRNTransformRequestModule',
  'MLRNVectorSourceModule',
];

export const mapLibreModules = {
  ...Object.fromEntries(UNUSED_MODULE_NAMES.map((name) => [name, {}])),
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: () => ({ remove: () => undefined }) },
  MLRNOfflineModule: { getPacks: async () => [], clearAmbientCache: jest.fn() },
};
