import { COUNT_FILTERS } from '@cinema/planner';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { markCountAtom } from '@/atoms/planning/limits';
import { tuningAtom } from '@/atoms/planning/tuning';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';

import { Chip } from '../../buttons/Chip';
import { Box } from '../../elements/Box';
import { BreakStepper } from '../../forms/BreakStepper';
import { Segments } from '../../forms/Segments';
import { Glyph } from '../../text/Glyph';
import { RuleLine } from './RuleLine';
import { SortMenu } from './SortMenu';

const LINE = 'flex-row flex-wrap gap-x-1.5';

type ToolbarProps = { onOpenFilms: () => void; onOpenDetails: () => void };

export function Toolbar({ onOpenFilms, onOpenDetails }: ToolbarProps): ReactElement {
  const { t } = useWording();
  const { isWide, isNarrow } = useWindowShape();
  const [tuning, retune] = useAtom(tuningAtom);
  const markCount = useAtomValue(markCountAtom);

  const { excludeSoldOut } = tuning;
  const countLabels = { all: t('common.all'), 2: '2', 3: '3', '4plus': '4+' };
  const sort = (
    <SortMenu
      sort={tuning.sort}
      className={isNarrow ? 'max-w-full grow' : ''}
      onChange={(sort) => retune({ sort })}
    />
  );
  const count = (
    <Segments
      label={t('results.filmCount')}
      options={COUNT_FILTERS}
      value={tuning.countFilter}
      getLabel={(option) => countLabels[option]}
      isGrid={isWide}
      className="max-w-full grow"
      onChange={(countFilter) => retune({ countFilter })}
    />
  );
  const soldOut = (
    <Chip
      role="switch"
      label={t('results.hideSoldOut')}
      isOn={excludeSoldOut}
      className="max-w-full grow"
      onPress={() => retune({ excludeSoldOut: !excludeSoldOut })}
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
      <Box>
        {sort}
        {count}
        <BreakStepper isLabelled />
        {soldOut}
        {films}
        <RuleLine onOpenDetails={onOpenDetails} />
      </Box>
    );
  }
  return (
    <Box>
      <Box className={LINE}>
        {sort}
        {isNarrow ? films : count}
      </Box>
      {isNarrow && count}
      <Box className={LINE}>
        <BreakStepper isLabelled />
        {soldOut}
        {!isNarrow && films}
      </Box>
      <RuleLine onOpenDetails={onOpenDetails} />
    </Box>
  );
}
