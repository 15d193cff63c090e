import { useSetAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { deletePlanAtom } from '@/atoms/archive/savedPlans';
import { useWording } from '@/hooks/useWording';
import type { SavedPlan } from '@/lib/models';
import { formatSpan, toPlanSpan } from '@/utils/plans/spans';
import { joinFacts } from '@/utils/wording';

import { GlyphButton } from '../buttons/GlyphButton';
import { Tappable } from '../buttons/Tappable';
import { CinemaName } from '../cinemas/CinemaName';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

const DELETE_DISTANCE = 100;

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
  const swipeable = useRef<SwipeableMethods>(null);

  // A browser still sends a click when a drag ends.
  const isDragging = useRef(false);

  const { t } = wording;
  const span = formatSpan(toPlanSpan(plan), ' – ');
  const titles = plan.showings.map(wording.title).join(' → ');
  const name = joinFacts(wording.cinema(plan.cinema), span, wording.summary(plan));

  function handleSwiped(): void {
    if (!deletePlan(plan)) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={() => (
        <View className="flex-1 items-end justify-center bg-warning pr-6">
          <Glyph name="trash" size={22} tone="inverse" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (isDragging.current = true)}
      onSwipeableClose={() => (isDragging.current = false)}
      onSwipeableOpen={handleSwiped}
    >
      <View testID="archive-row" className="flex-row bg-card pl-1">
        <GlyphButton
          role="checkbox"
          aria-checked={isTicked}
          label={t('archive.choose', { plan: name })}
          glyph={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isTicked ? 'accent' : 'secondary'}
          disabled={!isTicked && !canTick}
          onPress={() => isDragging.current || onTick()}
        />
        <Tappable
          aria-label={joinFacts(name, titles)}
          accessibilityActions={[{ name: 'delete', label: t('archive.delete') }]}
          className="flex-1 gap-0.5 py-2.5 pr-4"
          onAccessibilityAction={() => deletePlan(plan)}
          onPress={() => isDragging.current || onOpen()}
        >
          <CinemaName cinema={plan.cinema} tone={isPast ? 'secondary' : 'label'} />
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="value" tone={isPast ? 'secondary' : 'accent'}>
              {span}
            </AppText>
            <AppText variant="note" tone="secondary" className="shrink">
              {wording.summary(plan)}
            </AppText>
          </View>
          <AppText variant="note" tone="secondary" numberOfLines={2}>
            {titles}
          </AppText>
        </Tappable>
      </View>
    </Swipeable>
  );
}
