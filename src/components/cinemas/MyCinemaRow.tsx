import type { Cinema } from '@cinema/showtimes';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { moveFavouriteAtom, toggleFavouriteAtom } from '@/atoms/cinemas/favourites';
import { useTextBasis } from '@/hooks/useTextBasis';
import { useWording } from '@/hooks/useWording';

import { GlyphButton } from '../buttons/GlyphButton';
import { Box } from '../elements/Box';
import { CinemaName } from './CinemaName';

type MyCinemaRowProps = { cinema: Cinema; isFirst: boolean; isLast: boolean };

export function MyCinemaRow({ cinema, isFirst, isLast }: MyCinemaRowProps): ReactElement {
  const wording = useWording();
  const basis = useTextBasis(112);
  const moveFavourite = useSetAtom(moveFavouriteAtom);
  const toggleFavourite = useSetAtom(toggleFavouriteAtom);

  const { t } = wording;
  const name = { cinema: wording.cinema(cinema) };

  return (
    <Box className="min-h-row flex-row flex-wrap content-center items-center justify-end pl-4 pr-1">
      <Box className="max-w-full grow py-2" style={basis}>
        <CinemaName cinema={cinema} />
      </Box>
      <Box className="flex-row">
        <GlyphButton
          glyph="arrow-up"
          tone="accent"
          label={t('settings.moveUp', name)}
          disabled={isFirst}
          onPress={() => moveFavourite(cinema.id, -1)}
        />
        <GlyphButton
          glyph="arrow-down"
          tone="accent"
          label={t('settings.moveDown', name)}
          disabled={isLast}
          onPress={() => moveFavourite(cinema.id, 1)}
        />
        <GlyphButton
          glyph="remove-circle-outline"
          tone="warning"
          label={t('settings.remove', name)}
          onPress={() => toggleFavourite(cinema)}
        />
      </Box>
    </Box>
  );
}
