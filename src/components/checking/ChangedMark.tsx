import type { ReactElement } from 'react';

import { usePlanCheck } from '@/hooks/usePlanCheck';
import { useWording } from '@/hooks/useWording';
import type { SavedPlan } from '@/lib/models';
import { countChanged } from '@/utils/plans/checkShowings';

import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

type ChangedMarkProps = { plan: SavedPlan };

export function ChangedMark({ plan }: ChangedMarkProps): ReactElement | null {
  const { t } = useWording();
  const count = countChanged(usePlanCheck(plan)?.checks ?? []);
  if (count === 0) return null;

  return (
    <Box className="flex-row items-center gap-1">
      <Glyph name="alert-circle" size={16} tone="warning" />
      <AppText variant="note" tone="warning" className="flex-1 font-semibold">
        {t('checking.changed', { count })}
      </AppText>
    </Box>
  );
}
