import type { Cinema } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { myCinemasAtom, toggleFavouriteAtom } from '@/atoms/cinemas/favourites';
import { useWording } from '@/hooks/useWording';

import { GlyphButton } from '../buttons/GlyphButton';
import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { CinemaName } from './CinemaName';

type CinemaRowProps = { cinema: Cinema; onSelect: (cinema: Cinema) => void };

export function CinemaRow({ cinema, onSelect }: CinemaRowProps): ReactElement {
  const wording = useWording();
  const isStarred = useAtomValue(myCinemasAtom).some(({ id }) => id === cinema.id);
  const toggleFavourite = useSetAtom(toggleFavouriteAtom);
  const name = wording.cinema(cinema);

  return (
    <Box className="min-h-row flex-row pr-1">
      <Tappable
        aria-label={name}
        className="flex-1 justify-center py-2 pl-4"
        onPress={() => onSelect(cinema)}
      >
        <CinemaName cinema={cinema} />
      </Tappable>
      <GlyphButton
        role="checkbox"
        aria-checked={isStarred}
        label={wording.t('search.star', { cinema: name })}
        glyph={isStarred ? 'star' : 'star-outline'}
        tone={isStarred ? 'accent' : 'secondary'}
        onPress={() => toggleFavourite(cinema)}
      />
    </Box>
  );
}
