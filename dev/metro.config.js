const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs SQLite as WebAssembly in the browser, and the geography data is text.
config.resolver.assetExts.push('wasm', 'txt');
// Modules are evaluated in the same order as on a phone.
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;

module.exports = config;
