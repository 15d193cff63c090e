import type { Cinema } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { Results } from '@/atoms/planning/results';
import { dayLoadAtom, loadDayAtom } from '@/atoms/snapshots/currentDay';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Plan } from '@/lib/models';
import { joinShowingIds } from '@/utils/plans/planKey';

import { Box } from '../elements/Box';
import { List } from '../layout/List';
import { PlanCard } from '../plans/PlanCard/PlanCard';
import { SnapshotNotices } from '../snapshots/SnapshotNotices';
import { NoPlans } from './NoPlans';
import { ResultsStatus } from './ResultsStatus';
import { RuleNotices } from './RuleNotices';
import { ShortCountSwitch } from './ShortCountSwitch';

// Cards kept for reuse are out of sight, yet each change redraws them.
const SPARE_CARDS = 1;

type PlanListProps = {
  cinema: Cinema;
  results: Results | null;
  chosenKey: string | null;
  margin: number;
  toolbar: ReactNode;
  onOpen: (plan: Plan) => void;
};

export function PlanList({
  cinema,
  results,
  chosenKey,
  margin,
  toolbar,
  onOpen,
}: PlanListProps): ReactElement {
  const { failure } = useAtomValue(dayLoadAtom);
  const loadDay = useSetAtom(loadDayAtom);
  const pull = usePullToRefresh(() => loadDay('refresh'));

  // Tuning goes back to the best plan, and a failure to its notice; the clock leaves the scroll alone.
  const tuning = results?.tuning;
  const subject = useMemo(() => ({ tuning, failure }), [tuning, failure]);

  return (
    <List
      subject={subject}
      testID="plan-list"
      data={results?.combinations}
      renderItem={({ item }) =>
        results && (
          <PlanCard
            combination={item}
            makePlan={results.makePlan}
            axis={results.axis}
            pins={results.tuning.pins}
            isChosen={joinShowingIds(item.showingIds) === chosenKey}
            onOpen={onOpen}
          />
        )
      }
      ListHeaderComponent={
        <Box className="gap-2 pb-2 pt-1">
          {toolbar}
          <SnapshotNotices cinema={cinema} />
          <RuleNotices cinema={cinema} />
          {results && <ShortCountSwitch />}
          {results && <ResultsStatus results={results} />}
        </Box>
      }
      ListEmptyComponent={<NoPlans cinema={cinema} empty={results?.empty ?? null} />}
      contentContainerStyle={{ paddingHorizontal: margin }}
      maxItemsInRecyclePool={SPARE_CARDS}
      {...pull}
    />
  );
}
