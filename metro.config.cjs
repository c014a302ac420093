const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder ships with the app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');

// The server's address is written into the code, so what was cached for another one is stale.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
