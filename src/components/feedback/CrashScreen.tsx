import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useWording();

  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState glyph="alert-circle-outline" message={t('crash.message')}>
        <PillButton label={t('crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
