const EXPO_OPTIONS = {
  jsxImportSource: 'nativewind',

  // By default the compiler skips a component that it cannot read, which then redraws on every tap.
  'react-compiler': { panicThreshold: 'all_errors' },
};

module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', EXPO_OPTIONS], 'nativewind/babel'] };
};
