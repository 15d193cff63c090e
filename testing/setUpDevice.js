require('react-native-gesture-handler/jestSetup');
require('./standInCalendar');
require('./standInSharing');

// No test reaches it: each one that fetches replaces `fetch`.
process.env.EXPO_PUBLIC_API_URL = 'https://backend.invalid';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The stack navigator reads the deprecated InteractionManager as it loads, which warns.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => key === 'interaction-manager-deprecated' || console.warn(message),
}));

// Each test starts on an empty disk: expo-file-system's own in-memory one.
afterEach(() => {
  jest.restoreAllMocks();
  const { Directory, Paths } = require('expo-file-system');
  for (const root of [Paths.document, Paths.cache]) {
    const folder = new Directory(root, 'planner');
    if (folder.exists) folder.delete();
  }
});
