import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { storageProblemsAtom } from '@/atoms/storageProblems';
import { useWording } from '@/hooks/useWording';

import { PillButton } from '../buttons/PillButton';
import { Notice } from './Notice';

export function StorageProblems(): ReactElement | null {
  const { t } = useWording();
  const [problems, setProblems] = useAtom(storageProblemsAtom);
  if (problems.length === 0) return null;

  const message = problems
    .map(({ topic, cause }) => t(`storage.${cause}`, { topic: t(`storage.topics.${topic}`) }))
    .join('\n');

  return (
    <View className="pb-2">
      <Notice isWarning message={message}>
        <PillButton label={t('common.close')} onPress={() => setProblems([])} />
      </Notice>
    </View>
  );
}
