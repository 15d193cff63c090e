import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { deletePlanAtom } from '@/atoms/archive/savedPlans';
import { useWording } from '@/hooks/useWording';
import type { SavedPlan } from '@/lib/models';
import { formatSpan, toPlanSpan } from '@/utils/plans/spans';
import { joinFacts } from '@/utils/wording';

import { GlyphButton } from '../buttons/GlyphButton';
import { Tappable } from '../buttons/Tappable';
import { ChangedMark } from '../checking/ChangedMark';
import { CinemaName } from '../cinemas/CinemaName';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { SwipeToDelete } from './SwipeToDelete';

type ArchiveRowProps = {
  plan: SavedPlan;
  isPast: boolean;
  isTicked: boolean;
  canTick: boolean;
  onTick: () => void;
  onOpen: () => void;
};

export function ArchiveRow({
  plan,
  isPast,
  isTicked,
  canTick,
  onTick,
  onOpen,
}: ArchiveRowProps): ReactElement {
  const wording = useWording();
  const deletePlan = useSetAtom(deletePlanAtom);

  const { t } = wording;
  const tone = isPast ? 'secondary' : 'label';

  // With its start and hall, since two plans can differ in nothing else.
  const films = plan.showings.map((showing) => [wording.showing(showing), wording.hall(showing)]);

  return (
    <SwipeToDelete onDelete={() => deletePlan(plan)}>
      <Box testID="archive-row" className="flex-row bg-card pl-1">
        <GlyphButton
          role="checkbox"
          aria-checked={isTicked}
          label={t('archive.choose', { plan: joinFacts(wording.cinema(plan.cinema), ...films.flat()) })}
          glyph={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isTicked ? 'accent' : 'secondary'}
          disabled={!isTicked && !canTick}
          className="self-start pb-10 pt-2.5"
          onPress={onTick}
        />
        <Tappable
          accessibilityActions={[{ name: 'delete', label: t('archive.delete') }]}
          className="flex-1 gap-0.5 py-2.5 pr-4"
          onAccessibilityAction={() => deletePlan(plan)}
          onPress={onOpen}
        >
          <CinemaName cinema={plan.cinema} tone={tone} />
          <Box className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="value" tone={isPast ? 'secondary' : 'accent'}>
              {formatSpan(toPlanSpan(plan), ' – ')}
            </AppText>
            <AppText variant="note" tone="secondary" className="shrink">
              {wording.summary(plan)}
            </AppText>
          </Box>
          {films.map(([film, hall]) => (
            <AppText key={film} variant="note" tone={tone}>
              {film}
              <AppText variant="caption" tone="secondary">{` · ${hall}`}</AppText>
            </AppText>
          ))}
          <ChangedMark plan={plan} />
        </Tappable>
      </Box>
    </SwipeToDelete>
  );
}
