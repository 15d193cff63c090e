import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { archiveGroupsAtom, savedPlansAtom } from '@/atoms/archive/savedPlans';
import { ArchiveRow } from '@/components/archive/ArchiveRow';
import { CompareBar } from '@/components/archive/CompareBar';
import { EmptyState } from '@/components/feedback/EmptyState';
import { StorageProblems } from '@/components/feedback/StorageProblems';
import { GroupedList } from '@/components/layout/GroupedList';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import { COMPARE_RANGE, MAX_SAVED_PLANS } from '@/lib/limits';
import { joinFacts } from '@/utils/wording';

import type { ScreenProps } from '../navigation/routes';

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>): ReactElement {
  const wording = useWording();
  const { isSideways } = useWindowShape();
  const plans = useAtomValue(savedPlansAtom);
  const archiveGroups = useAtomValue(archiveGroupsAtom);
  const [everTicked, setTicked] = useState<string[]>([]);

  const { t } = wording;
  const ticked = everTicked.filter((id) => plans.some((plan) => plan.id === id));
  const groups = archiveGroups.map(({ date, isPast, plans }) => ({
    title: joinFacts(wording.date(date, 'full'), isPast && wording.t('archive.past')),
    items: plans.map((plan) => ({ plan, isPast })),
  }));

  function handleTick(id: string): void {
    setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  }

  function handleCompare(): void {
    navigation.navigate('Compare', { ids: ticked.join() });
    setTicked([]);
  }

  const compareBar = plans.length >= COMPARE_RANGE.min && (
    <CompareBar
      ticks={ticked.length}
      className={isSideways ? 'flex-1' : 'mx-4 mb-3 mt-2'}
      onCompare={handleCompare}
      onClear={() => setTicked([])}
    />
  );

  return (
    <Page hasAd>
      <TitleBar
        isLarge
        title={t('tabs.archive')}
        subtitle={t('archive.count', { saved: plans.length, limit: MAX_SAVED_PLANS })}
        action={isSideways && compareBar}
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
      {!isSideways && compareBar}
    </Page>
  );
}
