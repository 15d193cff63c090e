import type { Cinema, Showing } from '@cinema/showtimes';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { chosenPlanAtom } from '@/atoms/planning/chosenPlan';
import { resultsAtom } from '@/atoms/planning/results';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useWindowShape } from '@/hooks/useWindowShape';
import { MARGIN } from '@/lib/layout';
import type { Plan } from '@/lib/models';
import { toPlanKey } from '@/utils/plans/planKey';

import { Box } from '../elements/Box';
import { DetailPane } from './DetailPane';
import { PlanList } from './PlanList';
import { Toolbar } from './Toolbar/Toolbar';

type ResultsBodyProps = {
  cinema: Cinema;
  onOpenPlan: (plan: Plan) => void;
  onChangeFilm: (plan: Plan, showing: Showing) => void;
  onOpenFilms: () => void;
  onOpenDetails: () => void;
};

export function ResultsBody({
  cinema,
  onOpenPlan,
  onChangeFilm,
  onOpenFilms,
  onOpenDetails,
}: ResultsBodyProps): ReactElement {
  const { isWide, isShort } = useWindowShape();
  const chosenPlan = useAtomValue(chosenPlanAtom);
  const results = useAtomValue(resultsAtom);

  const toolbar = <Toolbar onOpenFilms={onOpenFilms} onOpenDetails={onOpenDetails} />;
  const bestPlan = results?.combinations[0] && results.makePlan(results.combinations[0]);
  const shownPlan = isWide ? (chosenPlan ?? bestPlan) : null;
  const open = useOpenPlan(shownPlan);

  // The list keeps its place in the tree, so folding keeps its scroll position.
  return (
    <Box className={`flex-1 ${isWide ? 'flex-row gap-2 px-2' : 'flex-col gap-0 px-0'}`}>
      {isWide && <ScrollView className="w-[21%] max-w-[224px] shrink-0 grow-0 pt-1">{toolbar}</ScrollView>}
      {!isWide && !isShort && <Box className="px-4">{toolbar}</Box>}
      <Box className="flex-[8]">
        <PlanList
          cinema={cinema}
          results={results}
          chosenKey={open && toPlanKey(open.plan)}
          margin={isWide ? 0 : MARGIN}
          toolbar={!isWide && isShort ? toolbar : null}
          onOpen={onOpenPlan}
        />
      </Box>
      {shownPlan && open && (
        <DetailPane open={open} onChangeFilm={(showing) => onChangeFilm(shownPlan, showing)} />
      )}
    </Box>
  );
}
