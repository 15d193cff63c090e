import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type Size, toImagePixels } from '@/utils/sharing/imageSize';

import { download } from './download.web';

export async function shareView(view: View, size: Size, name: string): Promise<void> {
  // html2canvas clones the whole page and is slow on SVG, which the image does not hold.
  document.querySelectorAll('svg').forEach((svg) => svg.setAttribute('data-html2canvas-ignore', ''));
  download(
    await captureRef(view, { format: 'png', result: 'data-uri', ...toImagePixels(size) }),
    `${name}.png`,
  );
}
