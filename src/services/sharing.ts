import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { writeSharedImage } from '@/storage/files/sharedImage';
import { type Size, toImagePixels } from '@/utils/sharing/imageSize';

/** Resolves also when the person cancels the share sheet. */
export async function shareView(view: View, size: Size, name: string): Promise<void> {
  const { width, height } = toImagePixels(size);

  // iOS takes points and Android pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;

  // Not view-shot's own file, which cannot be named on iOS.
  const image = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
  await shareAsync(writeSharedImage(`${name}.png`, image), { mimeType: 'image/png', UTI: 'public.png' });
}
