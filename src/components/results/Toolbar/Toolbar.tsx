import { COUNT_FILTERS } from '@cinema/planner';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { filmMarksAtom, resultViewAtom } from '@/atoms/planning/tuning';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';

import { Chip } from '../../buttons/Chip';
import { BreakStepper } from '../../forms/BreakStepper';
import { Segments } from '../../forms/Segments';
import { Glyph } from '../../text/Glyph';
import { SortMenu } from './SortMenu';

const LINE = 'flex-row flex-wrap gap-x-1.5';

type ToolbarProps = { onOpenFilms: () => void };

export function Toolbar({ onOpenFilms }: ToolbarProps): ReactElement {
  const { t } = useWording();
  const { isWide, isNarrow } = useWindowShape();
  const [view, setView] = useAtom(resultViewAtom);
  const [{ excludeSoldOut }, updateState] = useAtom(plannerStateAtom);
  const markCount = useAtomValue(filmMarksAtom).length;

  const countLabels = { all: t('common.all'), 2: '2', 3: '3', '4plus': '4+' };
  const sort = (
    <SortMenu
      sort={view.sort}
      className={isNarrow ? 'shrink grow' : ''}
      onChange={(sort) => setView({ ...view, sort })}
    />
  );
  const count = (
    <Segments
      label={t('results.filmCount')}
      options={COUNT_FILTERS}
      value={view.countFilter}
      getLabel={(option) => countLabels[option]}
      isGrid={isWide}
      className="shrink grow"
      onChange={(countFilter) => setView({ ...view, countFilter })}
    />
  );
  const soldOut = (
    <Chip
      role="switch"
      label={t('results.hideSoldOut')}
      isOn={excludeSoldOut}
      className="shrink grow"
      onPress={() => updateState({ excludeSoldOut: !excludeSoldOut })}
    />
  );
  const films = (
    <Chip
      label={markCount > 0 ? `${t('results.films')} ${markCount}` : t('results.films')}
      isOn={markCount > 0}
      leading={
        <Glyph
          name={markCount > 0 ? 'funnel' : 'funnel-outline'}
          size={14}
          tone={markCount > 0 ? 'accent' : 'label'}
        />
      }
      className="grow"
      onPress={onOpenFilms}
    />
  );

  if (isWide) {
    return (
      <View>
        {sort}
        {count}
        <BreakStepper />
        {soldOut}
        {films}
      </View>
    );
  }
  return (
    <View>
      <View className={LINE}>
        {sort}
        {isNarrow ? films : count}
      </View>
      {isNarrow && count}
      <View className={LINE}>
        <BreakStepper />
        {soldOut}
        {!isNarrow && films}
      </View>
    </View>
  );
}
