import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { storageProblemsAtom } from '@/atoms/storageProblems';
import { useWording } from '@/hooks/useWording';

import { PillButton } from '../buttons/PillButton';
import { Box } from '../elements/Box';
import { Notice } from './Notice';

export function StorageProblems(): ReactElement | null {
  const { t } = useWording();
  const [problems, setProblems] = useAtom(storageProblemsAtom);
  if (problems.length === 0) return null;

  const message = problems
    .map(({ topic, cause }) => t(`storage.${cause}`, { topic: t(`storage.topics.${topic}`) }))
    .join('\n');

  return (
    <Box className="pb-2">
      <Notice isWarning message={message}>
        <PillButton label={t('common.close')} onPress={() => setProblems([])} />
      </Notice>
    </Box>
  );
}
