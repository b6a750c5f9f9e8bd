const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' });
