import { SHARED_IMAGE_PIXELS } from '@/lib/layout';

export type Size = { width: number; height: number };

export function toImagePixels({ width, height }: Size): Size {
  return { width: SHARED_IMAGE_PIXELS, height: Math.round((height * SHARED_IMAGE_PIXELS) / width) };
}
