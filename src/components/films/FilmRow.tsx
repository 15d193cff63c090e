import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { FilmDraft } from '@/hooks/useFilmDraft';
import { useTextBasis } from '@/hooks/useTextBasis';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';
import { MARGIN } from '@/lib/layout';
import type { FilmOfDay } from '@/utils/snapshots/films';
import { findForFilm } from '@/utils/tuning/filmChoices';
import type { SearchDay } from '@/utils/tuning/searchDay';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { Segments } from '../forms/Segments';
import { Glyph } from '../text/Glyph';
import { FilmShowings } from './FilmShowings';
import { FilmSummary } from './FilmSummary';

const MODES = ['neutral', 'must', 'exclude'] as const;

// With less room than this for the title, the selector goes under it.
const SUMMARY_WIDTH = 272;

// The list's margins, the row's, and the sheet's border.
const ROW_MARGINS = 4 * MARGIN + 2;

type FilmRowProps = {
  film: FilmOfDay;
  day: SearchDay;
  draft: FilmDraft;
  isUnfolded: boolean;
  onFold: () => void;
};

export function FilmRow({ film, day, draft, isUnfolded, onFold }: FilmRowProps): ReactElement {
  const { t, title } = useWording();
  const { isWide } = useWindowShape();
  const { width } = useWindowDimensions();
  const basis = useTextBasis(SUMMARY_WIDTH, width - ROW_MARGINS);

  const canUnfold = film.showings.length > 0 || findForFilm(draft.tuning.versions, film) !== undefined;
  const summary = (
    <FilmSummary film={film} choices={draft.tuning} isDayWhole={day.isWhole} isUnfolded={isUnfolded} />
  );
  const head = {
    className: 'max-w-full grow-[9] flex-row items-center gap-2 pt-1',
    style: basis,
  };

  return (
    <Box testID="film-row">
      <Box className="flex-row flex-wrap items-center gap-x-3 px-4 py-1">
        {canUnfold ? (
          <Tappable aria-expanded={isUnfolded} {...head} onPress={onFold}>
            {summary}
            <Glyph name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
          </Tappable>
        ) : (
          <Box {...head}>{summary}</Box>
        )}
        <Segments
          label={title(film)}
          options={MODES}
          value={findForFilm(draft.tuning.marks, film)?.mode ?? 'neutral'}
          getLabel={(option) => t(`films.modes.${option}`)}
          className="max-w-full grow"
          isSnug={isWide}
          onChange={(mode) => draft.setMark(film, mode)}
        />
      </Box>
      {canUnfold && isUnfolded && <FilmShowings film={film} day={day} draft={draft} />}
    </Box>
  );
}
