import { useWindowDimensions } from 'react-native';

import { NARROW_WIDTH, SHORT_HEIGHT, SIDEWAYS_HEIGHT, WIDE_WIDTH } from '@/lib/layout';

import { useTextScale } from './useTextScale';

// Columns have this much slack for larger text before they need more width.
const TEXT_SLACK = 1.3;

type WindowShape = {
  isWide: boolean;
  isNarrow: boolean;
  isShort: boolean;
  isSideways: boolean;
  hasLargeText: boolean;
};

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  return {
    isWide: width >= WIDE_WIDTH * Math.max(1, textScale / TEXT_SLACK),
    isNarrow: width < NARROW_WIDTH * textScale,
    isShort: height < SHORT_HEIGHT * textScale,
    isSideways: height < Math.min(width, SIDEWAYS_HEIGHT),
    hasLargeText: textScale > TEXT_SLACK,
  };
}
