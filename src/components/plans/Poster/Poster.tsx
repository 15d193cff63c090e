import { formatMinutes, isSampleCinema } from '@cinema/showtimes';
import { Fragment, type ReactElement, type Ref } from 'react';
import { type LayoutChangeEvent, Text, type TextStyle, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { describeOuterMeals } from '@/utils/plans/outerMeals';
import { listStops } from '@/utils/plans/stops';
import { describeSmallHours } from '@/utils/sharing/smallHours';

import { createPosterStyles } from './posterStyles';

type PosterProps = {
  plan: Plan;
  width: number;
  ref: Ref<View>;
  onLayout: (event: LayoutChangeEvent) => void;
};

function renderText(style: TextStyle, text: string | null): ReactElement | null {
  return text === null ? null : (
    <Text allowFontScaling={false} style={style}>
      {text}
    </Text>
  );
}

/** The plan's schedule as a picture: no ad, no buttons, and no seats, which would be out of date. */
export function Poster({ plan, width, ref, onLayout }: PosterProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const styles = createPosterStyles(width);
  const meals = describeOuterMeals(plan, wording);

  return (
    <View ref={ref} testID="poster" collapsable={false} style={styles.page} onLayout={onLayout}>
      {renderText(styles.heading, wording.date(plan.date, 'full'))}
      {renderText(styles.note, wording.cinema(plan.cinema))}
      {renderText(styles.note, wording.summary(plan))}
      <View style={styles.card}>
        {renderText(styles.gap, meals.before)}
        {listStops(plan).map(({ showing, start, end, color, gapAfter, mealsAfter }) => (
          <Fragment key={showing.id}>
            <View style={styles.row}>
              <View style={styles.times}>
                {renderText(styles.start, formatMinutes(start))}
                {renderText(styles.end, formatMinutes(end))}
              </View>
              <View style={[styles.bar, { backgroundColor: color }]} />
              <View style={styles.film}>
                {renderText(styles.title, wording.title(showing))}
                {renderText(styles.note, wording.hall(showing))}
                {renderText(styles.smallHours, describeSmallHours(showing, wording))}
              </View>
            </View>
            {gapAfter !== null && renderText(styles.gap, wording.gap(gapAfter, mealsAfter))}
          </Fragment>
        ))}
        {renderText(styles.gap, meals.after)}
      </View>
      {isSampleCinema(plan.cinema) && renderText(styles.footer, t('common.sampleNotice'))}
      {renderText(styles.footer, t('plan.notATicket', { chain: wording.chain(plan.cinema.chain) }))}
    </View>
  );
}
