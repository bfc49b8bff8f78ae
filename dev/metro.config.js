const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Modules are evaluated in the same order as on a phone.
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;

module.exports = config;
