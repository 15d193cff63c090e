import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { tuningAtom } from '@/atoms/planning/tuning';
import { useWording } from '@/hooks/useWording';
import { getShortCount } from '@/utils/tuning/rules/listRules';

import { Box } from '../elements/Box';
import { SwitchRow } from '../forms/SwitchRow';
import { AppText } from '../text/AppText';

/** "2" alone finds only pairs that end the day; this offers the afternoon pair too. */
export function ShortCountSwitch(): ReactElement | null {
  const { t } = useWording();
  const [tuning, setTuning] = useAtom(tuningAtom);
  const films = getShortCount(tuning);
  if (films === null) return null;

  return (
    <Box className="rounded-group border border-accent bg-tint pt-2.5">
      <AppText variant="note" className="-mb-1.5 px-4 font-semibold">
        {t(tuning.showAllOfCount ? 'results.mayHaveRoom' : 'results.noRoom')}
      </AppText>
      <SwitchRow
        label={t('rules.showAllOfCount', { films })}
        isOn={tuning.showAllOfCount}
        onChange={(showAllOfCount) => setTuning({ showAllOfCount })}
      />
    </Box>
  );
}
