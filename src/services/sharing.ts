import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type Size, toImagePixels } from '@/utils/sharing/imageSize';

/** `downloadName` is for browsers: on Android, a named capture is never cleaned up. */
type ShareView = (view: View, size: Size, downloadName: string) => Promise<void>;

/** Resolves also when the person cancels the share sheet. */
export const shareView: ShareView = async (view, size) => {
  const { width, height } = toImagePixels(size);

  // iOS takes points and Android pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'png',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png' });
};
