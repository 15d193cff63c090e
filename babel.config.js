// Expo's docs name these as doing work when they load.
const EAGER_PACKAGES = ['expo', 'expo-asset'];

const EXPO_OPTIONS = {
  jsxImportSource: 'nativewind',

  // By default the compiler skips a component that it cannot read, which then redraws on every tap.
  'react-compiler': { panicThreshold: 'all_errors' },

  // Running each module at its first use starts the web app sooner. Phones keep Expo's order, as none has tried this.
  web: { disableImportExportTransform: false, lazyImports: (name) => !EAGER_PACKAGES.includes(name) },
};

module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', EXPO_OPTIONS], 'nativewind/babel'] };
};
