import { useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { myCinemasAtom } from '@/atoms/cinemas/favourites';
import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { MARGIN } from '@/lib/layout';

import { Chip } from '../buttons/Chip';
import { Box } from '../elements/Box';
import { ChainBadge } from './ChainBadge';

// How much of the row shows before the current chip.
const PEEK = 3 * MARGIN;

export function CinemaChips(): ReactElement | null {
  const wording = useWording();
  const { width } = useWindowDimensions();
  const cinemas = useAtomValue(myCinemasAtom);
  const [state, updateState] = useAtom(plannerStateAtom);
  const row = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});

  // The current cinema's chip comes into view.
  const currentLeft = state.cinema ? lefts[state.cinema.id] : undefined;
  useEffect(() => {
    if (currentLeft !== undefined)
      row.current?.scrollTo({ x: Math.max(0, currentLeft - PEEK), animated: false });
  }, [currentLeft]);

  if (cinemas.length === 0) return null;

  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -my-1 grow-0">
      <Box role="radiogroup" aria-label={wording.t('search.myCinemas')} className="flex-row gap-2 px-4">
        {cinemas.map((cinema, index) => (
          <View
            // A browser reports no layout for a chip that has only moved.
            key={`${index} ${cinema.id}`}
            onLayout={({ nativeEvent: { layout } }) =>
              setLefts((known) => ({ ...known, [cinema.id]: layout.x }))
            }
          >
            <Chip
              role="radio"
              aria-label={wording.cinema(cinema)}
              label={wording.branch(cinema)}
              leading={<ChainBadge chain={cinema.chain} />}
              isOneLine
              style={{ maxWidth: width - PEEK - MARGIN }}
              isOn={cinema.id === state.cinema?.id}
              onPress={() => updateState({ cinema })}
            />
          </View>
        ))}
      </Box>
    </ScrollView>
  );
}
