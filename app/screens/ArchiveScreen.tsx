import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { archiveGroupsAtom, savedPlansAtom } from '@/atoms/archive/savedPlans';
import { ArchiveRow } from '@/components/archive/ArchiveRow';
import { PillButton } from '@/components/buttons/PillButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { StorageProblems } from '@/components/feedback/StorageProblems';
import { GroupedList } from '@/components/layout/GroupedList';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { useWording } from '@/hooks/useWording';
import { COMPARE_RANGE, MAX_SAVED_PLANS } from '@/lib/limits';
import { joinFacts } from '@/utils/wording';

import type { ScreenProps } from '../navigation/routes';

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>): ReactElement {
  const wording = useWording();
  const plans = useAtomValue(savedPlansAtom);
  const archiveGroups = useAtomValue(archiveGroupsAtom);
  const [everTicked, setTicked] = useState<string[]>([]);

  const { t } = wording;
  const ticked = everTicked.filter((id) => plans.some((plan) => plan.id === id));
  const canCompare = ticked.length >= COMPARE_RANGE.min;
  const groups = archiveGroups.map(({ date, isPast, plans }) => ({
    title: joinFacts(wording.date(date, 'full'), isPast && wording.t('archive.past')),
    items: plans.map((plan) => ({ plan, isPast })),
  }));

  function handleTick(id: string): void {
    setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  }

  return (
    <Page hasAd>
      <TitleBar
        isLarge
        title={t('tabs.archive')}
        subtitle={t('archive.count', { saved: plans.length, limit: MAX_SAVED_PLANS })}
      />
      <GroupedList
        groups={groups}
        getKey={({ plan }) => plan.id}
        renderItem={({ plan, isPast }) => (
          // Keyed, or a recycled row would keep another plan's swipe.
          <ArchiveRow
            key={plan.id}
            plan={plan}
            isPast={isPast}
            isTicked={ticked.includes(plan.id)}
            canTick={ticked.length < COMPARE_RANGE.max}
            onTick={() => handleTick(plan.id)}
            onOpen={() => navigation.navigate('SavedPlan', { id: plan.id })}
          />
        )}
        ListHeaderComponent={StorageProblems}
        ListEmptyComponent={<EmptyState glyph="bookmark-outline" message={t('archive.empty')} />}
      />
      {plans.length >= COMPARE_RANGE.min && (
        <View className="px-4 pb-3 pt-2">
          <PillButton
            isPrimary
            label={
              canCompare ? t('archive.compareChosen', { plans: ticked.length }) : t('archive.chooseHint')
            }
            disabled={!canCompare}
            onPress={() => navigation.navigate('Compare', { ids: ticked.join() })}
          />
        </View>
      )}
    </Page>
  );
}
