import type { ReactElement } from 'react';

import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import { COMPARE_RANGE } from '@/lib/limits';

import { PillButton } from '../buttons/PillButton';
import { RoundButton } from '../buttons/RoundButton';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

type CompareBarProps = { ticks: number; className: string; onCompare: () => void; onClear: () => void };

export function CompareBar({ ticks, className, onCompare, onClear }: CompareBarProps): ReactElement {
  const { t } = useWording();
  const { hasLargeText } = useWindowShape();

  return (
    <Box className={`min-h-12 flex-row items-center gap-2 ${className}`}>
      {ticks >= COMPARE_RANGE.min ? (
        <PillButton
          isPrimary={!hasLargeText}
          label={t('archive.compareChosen', { plans: ticks })}
          className="flex-1"
          onPress={onCompare}
        />
      ) : (
        <AppText variant={hasLargeText ? 'note' : 'control'} tone="secondary" className="flex-1 text-center">
          {t('archive.chooseHint')}
        </AppText>
      )}
      {ticks > 0 && <RoundButton glyph="close" label={t('archive.clearTicks')} onPress={onClear} />}
    </Box>
  );
}
