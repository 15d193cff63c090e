import { type Chain, CHAINS, type Cinema } from '@cinema/showtimes';
import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { loadCinemasAtom } from '@/atoms/cinemas/cinemaLists';
import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { Chip } from '@/components/buttons/Chip';
import { CinemaList } from '@/components/cinemas/CinemaList';
import { SearchField } from '@/components/cinemas/SearchField';
import { Sheet } from '@/components/layout/Sheet';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

export function CinemaSearchSheet({ navigation }: ScreenProps<'CinemaSearch'>): ReactElement {
  const wording = useWording();
  const loadCinemas = useSetAtom(loadCinemasAtom);
  const updateState = useSetAtom(plannerStateAtom);
  const [text, setText] = useState('');
  const [chain, setChain] = useState<Chain | null>(null);

  const { t } = wording;

  useEffect(() => loadCinemas(), [loadCinemas]);

  function handleSelect(cinema: Cinema): void {
    updateState({ cinema });
    navigation.goBack();
  }

  return (
    <Sheet title={t('search.title')} subtitle={t('search.starHint')}>
      <View className="px-4 pb-1 pt-2">
        <SearchField label={t('search.field')} onSearch={setText} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0"
      >
        <View role="radiogroup" aria-label={t('search.chain')} className="flex-row gap-2 px-4">
          {[null, ...CHAINS].map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option ? wording.chain(option) : t('common.all')}
              isOn={option === chain}
              onPress={() => setChain(option)}
            />
          ))}
        </View>
      </ScrollView>
      <CinemaList text={text} chain={chain} onSelect={handleSelect} />
    </Sheet>
  );
}
