/** Compiles `src` as Metro does for a phone: `babel-preset-expo`, then Metro's own inline-requires plugin. */
const { createTransformer } = require('babel-jest');
const { inlineRequiresPlugin } = require('metro-transform-plugins');

module.exports = createTransformer({
  configFile: false,
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
  // Presets run last to first.
  presets: [{ plugins: [inlineRequiresPlugin] }, 'babel-preset-expo'],
});
