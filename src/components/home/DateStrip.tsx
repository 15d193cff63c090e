import { parseSeoulTime } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { plannerStateAtom, stripDateAtom, stripDatesAtom } from '@/atoms/plannerState';
import { useWording } from '@/hooks/useWording';
import { joinFacts } from '@/utils/wording';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../text/AppText';

export function DateStrip(): ReactElement {
  const wording = useWording();
  const dates = useAtomValue(stripDatesAtom);
  const chosenDate = useAtomValue(stripDateAtom);
  const updateState = useSetAtom(plannerStateAtom);

  const { t } = wording;

  // Seven 44 pt days need 308 pt, so on the smallest phones the strip reaches into the margins.
  return (
    <View className="w-full min-w-[312px] self-center overflow-hidden rounded-group bg-card">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
        <View role="radiogroup" aria-label={t('home.date')} className="grow flex-row justify-evenly py-2">
          {dates.map((date, index) => {
            const { weekday, day } = parseSeoulTime(date);
            const isChosen = date === chosenDate;
            const tone = isChosen ? 'inverse' : index === 0 ? 'accent' : 'label';
            return (
              <Tappable
                key={date}
                role="radio"
                aria-checked={isChosen}
                aria-label={joinFacts(wording.date(date, 'long'), index === 0 && t('dates.today'))}
                className={`items-center rounded-[10px] px-1.5 py-1.5 ${isChosen ? 'bg-accent' : 'bg-transparent'}`}
                onPress={() => updateState({ date })}
              >
                <AppText variant="tick" tone={tone} className="uppercase">
                  {t('dates.shortWeekdays', { returnObjects: true })[weekday - 1]}
                </AppText>
                <AppText variant="figure" tone={tone}>
                  {day}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
