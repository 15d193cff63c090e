import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { myCinemasAtom } from '@/atoms/favourites';
import { plannerStateAtom } from '@/atoms/plannerState';
import { useWording } from '@/hooks/useWording';

import { Chip } from '../buttons/Chip';
import { ChainBadge } from './ChainBadge';

export function CinemaChips(): ReactElement | null {
  const wording = useWording();
  const cinemas = useAtomValue(myCinemasAtom);
  const [state, updateState] = useAtom(plannerStateAtom);
  if (cinemas.length === 0) return null;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -my-1 grow-0">
      <View role="radiogroup" aria-label={wording.t('search.myCinemas')} className="flex-row gap-2 px-4">
        {cinemas.map((cinema) => (
          <Chip
            key={cinema.id}
            role="radio"
            aria-label={wording.cinema(cinema)}
            label={wording.branch(cinema)}
            leading={<ChainBadge chain={cinema.chain} />}
            isOn={cinema.id === state.cinema?.id}
            onPress={() => updateState({ cinema })}
          />
        ))}
      </View>
    </ScrollView>
  );
}
