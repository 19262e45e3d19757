const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluate each module at its first use, so that launch does not evaluate chart and report code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The development server also serves the browser preview, where expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
