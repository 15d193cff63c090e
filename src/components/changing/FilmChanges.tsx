import type { Showing } from '@cinema/showtimes';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { changePlanAtom } from '@/atoms/planning/chosenPlan';
import { searchDayAtom } from '@/atoms/planning/searchDay';
import { tuningAtom } from '@/atoms/planning/tuning';
import { useWording } from '@/hooks/useWording';
import { MIN_FILMS } from '@/lib/limits';
import type { Plan } from '@/lib/models';
import { listReplacements } from '@/utils/plans/replacements';
import { togglePin } from '@/utils/tuning/choiceEdits';
import { withoutFilms } from '@/utils/tuning/filmChoices';

import { Box } from '../elements/Box';
import { Group } from '../forms/Group';
import { Row } from '../forms/Row';
import { ReplacementList } from './ReplacementList';

type FilmChangesProps = { plan: Plan; showing: Showing; canPin: boolean; onDone: () => void };

/** What can be done with one showing of the chosen plan. */
export function FilmChanges({ plan, showing, canPin, onDone }: FilmChangesProps): ReactElement {
  const { t } = useWording();
  const day = useAtomValue(searchDayAtom);
  const [tuning, tune] = useAtom(tuningAtom);
  const changePlan = useSetAtom(changePlanAtom);

  const staying = withoutFilms(plan.showings, [showing]);
  const isPinned = tuning.pins.some(({ id }) => id === showing.id);
  const replacements = day ? listReplacements(plan, showing, tuning, day) : [];

  function handlePin(): void {
    onDone();
    tune({ pins: togglePin(tuning, showing).pins });
  }

  function handleChange(showings: Showing[]): void {
    onDone();
    changePlan(showings);
  }

  return (
    <ReplacementList
      leaving={showing}
      replacements={replacements}
      emptyMessage={t(day?.isWhole ? 'changing.nothingFits' : 'changing.nothingReadFits')}
      onChoose={(chosen) => handleChange([...staying, chosen])}
    >
      <Box className="pt-2">
        <Group note={replacements.length > 0 ? t('changing.figureNote') : undefined}>
          {canPin && (
            <Row tone="accent" label={t(isPinned ? 'changing.unpin' : 'changing.pin')} onPress={handlePin} />
          )}
          {staying.length >= MIN_FILMS && (
            <Row tone="accent" label={t('changing.leaveOut')} onPress={() => handleChange(staying)} />
          )}
        </Group>
      </Box>
    </ReplacementList>
  );
}
