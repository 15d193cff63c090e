import { MAX_RESULTS } from '@cinema/planner';
import type { ReactElement } from 'react';

import type { Results } from '@/atoms/planning/results';
import { useWording } from '@/hooks/useWording';
import { listOptionalMustSees } from '@/utils/tuning/rules/filmRules';

import { AppText } from '../text/AppText';
import { LiveText } from '../text/LiveText';

type ResultsStatusProps = { results: Results };

export function ResultsStatus({
  results: { combinations, capped, tuning, day },
}: ResultsStatusProps): ReactElement | null {
  const { t } = useWording();
  const [best] = combinations;
  if (!best) return null;

  const wanted = listOptionalMustSees(tuning, day).length;
  const count = capped
    ? t('results.capped', { limit: MAX_RESULTS })
    : t('results.count', { count: combinations.length });

  return (
    <AppText variant="note" tone="secondary">
      <LiveText variant="note" tone="secondary">
        {wanted > 0 ? `${count} ${t('results.mustSeesHeld', { held: best.filmCount, wanted })}` : count}
      </LiveText>{' '}
      {t('results.mayChange')}
    </AppText>
  );
}
