import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { plannerStateAtom, stripDateAtom, stripDatesAtom } from '@/atoms/planning/plannerState';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import { joinFacts } from '@/utils/wording';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

export function DateStrip(): ReactElement {
  const wording = useWording();
  const { hasLargeText } = useWindowShape();
  const dates = useAtomValue(stripDatesAtom);
  const chosenDate = useAtomValue(stripDateAtom);
  const updateState = useSetAtom(plannerStateAtom);

  const { t } = wording;

  // Seven 44 pt days need 308 pt, so on the smallest phones the strip reaches into the margins.
  return (
    <Box
      role="radiogroup"
      aria-label={t('home.date')}
      className="w-full min-w-[312px] flex-row flex-wrap justify-evenly self-center rounded-group bg-card py-2"
    >
      {dates.map((date, index) => {
        const isChosen = date === chosenDate;
        const tone = isChosen ? 'inverse' : index === 0 ? 'accent' : 'label';
        return (
          <Tappable
            key={date}
            role="radio"
            aria-checked={isChosen}
            aria-label={joinFacts(wording.date(date, 'long'), index === 0 && t('dates.today'))}
            className={`items-center rounded-[10px] py-1.5 ${hasLargeText ? 'w-[23%]' : ''} ${isChosen ? 'bg-accent' : 'bg-transparent'}`}
            onPress={() => updateState({ date })}
          >
            <AppText variant="tick" tone={tone} className="uppercase">
              {wording.date(date, 'shortWeekday')}
            </AppText>
            <AppText variant="figure" tone={tone}>
              {Number(date.slice(-2))}
            </AppText>
          </Tappable>
        );
      })}
    </Box>
  );
}
