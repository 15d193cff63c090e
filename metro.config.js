const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The backend's address is written into the code, and Metro's cache would keep an old one.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

// A rem is 14 on native unless set; the web has 16.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
