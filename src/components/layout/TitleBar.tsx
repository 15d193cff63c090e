import type { ReactElement, ReactNode, Ref } from 'react';
import type { Text } from 'react-native';

import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';

import { RoundButton } from '../buttons/RoundButton';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { LiveText } from '../text/LiveText';

// About what fits on one line in the large size, with a Hangul syllable as two.
const MAX_LARGE_LETTERS = 16;

type TitleBarProps = {
  title: string;
  titleRef?: Ref<Text>;
  subtitle?: string;

  /** A screen reader announces the subtitle when it changes. */
  isSubtitleLive?: boolean;
  isLarge?: boolean;
  action?: ReactNode;
  onBack?: () => void;
};

export function TitleBar({
  title,
  titleRef,
  subtitle,
  isSubtitleLive,
  isLarge,
  action,
  onBack,
}: TitleBarProps): ReactElement {
  const { t } = useWording();
  const { hasLargeText, isNarrow, isSideways } = useWindowShape();

  const Subtitle = isSubtitleLive ? LiveText : AppText;
  const hasRoom = !isSideways && title.replace(/[가-힣]/g, '..').length <= MAX_LARGE_LETTERS;
  const usualVariant = isLarge && hasRoom ? 'title' : isNarrow ? 'figure' : 'heading';

  // Text that is already large needs no larger title, and has no room for one.
  const variant = hasLargeText ? 'value' : usualVariant;

  return (
    <Box className={`flex-row items-center gap-2.5 px-4 pb-1 ${isSideways ? 'pt-1' : 'pt-3'}`}>
      {onBack && <RoundButton glyph="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Box className={`flex-1 ${isSideways ? 'flex-row flex-wrap items-center gap-x-3' : ''}`}>
        <AppText ref={titleRef} role="heading" aria-level={1} variant={variant} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <Subtitle variant={hasLargeText ? 'caption' : 'note'} tone="secondary">
            {subtitle}
          </Subtitle>
        )}
      </Box>
      {action}
    </Box>
  );
}
