import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../text/AppText';

// With large text the control wraps under its label.
const ROW = 'min-h-row flex-row flex-wrap content-center items-center justify-end gap-x-2 px-4 py-0.5';

const LABEL_WIDTH = 96;

type RowProps = Pick<ComponentProps<typeof Tappable>, 'role' | 'aria-checked'> & {
  label: string;
  tone?: 'label' | 'accent';
  children?: ReactNode;
  onPress?: () => void;
};

export function Row({ label, tone, children, onPress, ...props }: RowProps): ReactElement {
  const content = (
    <>
      <AppText tone={tone} className="shrink grow py-2" style={{ flexBasis: LABEL_WIDTH * useTextScale() }}>
        {label}
      </AppText>
      {children}
    </>
  );
  return onPress ? (
    <Tappable className={ROW} onPress={onPress} {...props}>
      {content}
    </Tappable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
