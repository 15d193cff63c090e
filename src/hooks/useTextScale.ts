import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '@/lib/layout';

export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
