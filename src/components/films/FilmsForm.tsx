import type { Chain } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useFilmDraft } from '@/hooks/useFilmDraft';
import { usePlanCount } from '@/hooks/usePlanCount';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import type { SearchDay } from '@/utils/tuning/searchDay';
import { joinFacts } from '@/utils/wording';

import { PillButton } from '../buttons/PillButton';
import { Box } from '../elements/Box';
import { LiveText } from '../text/LiveText';
import { FilmList } from './FilmList';

type FilmsFormProps = { chain: Chain; day: SearchDay; onApplied: () => void };

export function FilmsForm({ chain, day, onApplied }: FilmsFormProps): ReactElement {
  const { t } = useWording();
  const { hasLargeText } = useWindowShape();
  const draft = useFilmDraft(chain);
  const planCount = usePlanCount(draft.tuning);

  return (
    <>
      <FilmList day={day} draft={draft} />
      <Box className="flex-row flex-wrap gap-2 border-t-[0.5px] border-divider px-4 py-3">
        {hasLargeText && planCount && (
          <LiveText variant="caption" tone="secondary" className="w-full text-center">
            {planCount}
          </LiveText>
        )}
        <PillButton label={t('films.clearAll')} className="grow" onPress={draft.clear} />
        <PillButton
          isPrimary
          label={joinFacts(t('films.apply'), !hasLargeText && planCount)}
          className="grow-[3]"
          onPress={() => draft.apply() && onApplied()}
        />
      </Box>
    </>
  );
}
