import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';

import { RoundButton } from '../buttons/RoundButton';
import { AppText } from '../text/AppText';

type TitleBarProps = {
  title: string;
  subtitle?: string;
  isLarge?: boolean;
  action?: ReactNode;
  onBack?: () => void;
};

export function TitleBar({ title, subtitle, isLarge, action, onBack }: TitleBarProps): ReactElement {
  const { t } = useWording();
  const { hasLargeText, isNarrow } = useWindowShape();

  // Text that is already large needs no larger title, and has no room for one.
  const usualVariant = isLarge ? 'title' : isNarrow ? 'figure' : 'heading';

  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-1 pt-3">
      {onBack && <RoundButton glyph="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View className="flex-1">
        <AppText role="heading" variant={hasLargeText ? 'value' : usualVariant}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant={hasLargeText ? 'caption' : 'note'} tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
