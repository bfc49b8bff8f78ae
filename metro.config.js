const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The land outlines and the city list are text assets.
config.resolver.assetExts.push('txt');
// A module is evaluated at its first use, so start-up runs no map, city list, memoir or backup code.
// Expo's experimental import transform emits a getter function per export, which adds about 0.5 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
