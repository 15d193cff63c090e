import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useWording } from '@/hooks/useWording';

import { PillButton } from '../buttons/PillButton';
import { Box } from '../elements/Box';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useWording();

  return (
    <Box className="flex-1 justify-center bg-page">
      <EmptyState glyph="alert-circle-outline" message={t('crash.message')}>
        <PillButton label={t('crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Box>
  );
}
