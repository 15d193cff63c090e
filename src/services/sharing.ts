import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type Size, toImagePixels } from '@/utils/imageSize';

/** Resolves also when the person cancels the share sheet. */
export async function shareView(view: View, size: Size, name: string): Promise<void> {
  const { width, height } = toImagePixels(size);

  // iOS takes points and Android pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'png',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
    fileName: name,
  });
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png' });
}
