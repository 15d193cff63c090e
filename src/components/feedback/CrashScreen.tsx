import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';

type CrashScreenProps = { onRestart: () => void };

export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useWording();

  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState glyph="alert-circle-outline" message={t('crash.message')}>
        <PillButton label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}
