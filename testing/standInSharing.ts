// The native modules of view-shot, expo-sharing and expo-clipboard, after their source.
import { File } from 'expo-file-system';
import { NativeModules, PixelRatio, Platform } from 'react-native';

/** A test makes a module refuse through `failing`, and reads the `shared` files and the `clipboard`. */
export const deviceSharing = {};

function failIfAsked(module) {
  if (deviceSharing.failing === module) throw new Error(`The ${module} failed.`);
}

const views = [];

/** The test renderer gives its views no native tags, and view-shot captures by tag. */
export function tagViews() {
  const renderer = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');
  jest
    .spyOn(renderer, 'findNodeHandle')
    .mockImplementation((view) => views.indexOf(view) + 1 || views.push(view));
}

// The "picture" is JSON that says which view was drawn, and on how many pixels.
Object.assign(NativeModules.RNViewShot, {
  async captureRef(tag, { format, result, width, height }) {
    failIfAsked('capture');
    if (result !== 'base64') throw new Error(`The stand-in has no ${result} result.`);
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const pixels = [width, height].map((length) => Math.round(length * scale));
    return btoa(JSON.stringify({ view: views[tag - 1].props.testID, format, pixels }));
  },
});

// Both systems resolve in the same way when the person cancels.
globalThis.expo.modules.ExpoSharing = {
  async shareAsync(url, { mimeType }) {
    failIfAsked('share sheet');
    const file = new File(url);
    deviceSharing.shared.push({ file, mimeType, ...JSON.parse(file.textSync()) });
  },
};

async function mockSetString(text) {
  failIfAsked('clipboard');
  deviceSharing.clipboard = text;
  return true;
}

// jest-expo would prefer this package's own empty mock to a module on `globalThis.expo`.
jest.mock('expo-clipboard/build/ExpoClipboard', () => ({ setStringAsync: mockSetString }));

beforeEach(() => {
  Object.assign(deviceSharing, { failing: null, shared: [], clipboard: '' });
});
