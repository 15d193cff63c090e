require('react-native-gesture-handler/jestSetup');

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Each test starts on an empty disk: expo-file-system's own in-memory one.
afterEach(() => {
  jest.restoreAllMocks();
  const { Directory, Paths } = require('expo-file-system');
  const folder = new Directory(Paths.document, 'planner');
  if (folder.exists) folder.delete();
});
