// Packages that ship untranspiled or only as ES modules.
const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'p-queue',
  'p-timeout',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED.join('|')})`];

const createDeviceProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,src}/**/*.test.{ts,tsx}'],

  // As the preset has it, but with the React Compiler, which the app is built with.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/testing/emptyModule.js',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setUpDevice.js'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{modules,server}/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns,
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
    {
      ...createDeviceProject('ios'),
      displayName: 'layout',
      testMatch: ['<rootDir>/testing/layout/*.test.{ts,tsx}'],
      testEnvironment: '<rootDir>/testing/layout/environment.mjs',
    },
  ],
};
