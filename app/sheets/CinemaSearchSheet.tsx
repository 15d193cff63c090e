import { type Chain, CHAINS, type Cinema } from '@cinema/showtimes';
import { useSetAtom } from 'jotai';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type TextInput } from 'react-native';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { Chip } from '@/components/buttons/Chip';
import { CinemaList } from '@/components/cinemas/CinemaList';
import { SearchField } from '@/components/cinemas/SearchField';
import { Box } from '@/components/elements/Box';
import { Sheet } from '@/components/layout/Sheet';
import { useCinemaLoading } from '@/hooks/useCinemaLoading';
import { useWording } from '@/hooks/useWording';

import type { ScreenProps } from '../navigation/routes';

export function CinemaSearchSheet({ navigation }: ScreenProps<'CinemaSearch'>): ReactElement {
  const wording = useWording();
  const updateState = useSetAtom(plannerStateAtom);
  const [text, setText] = useState('');
  const [chain, setChain] = useState<Chain | null>(null);
  const field = useRef<TextInput>(null);
  useCinemaLoading();

  const { t } = wording;

  function handleSelect(cinema: Cinema): void {
    updateState({ cinema });
    navigation.goBack();
  }

  return (
    <Sheet title={t('search.title')} subtitle={t('search.starHint')} firstFocus={field}>
      <Box className="px-4 pb-1 pt-2">
        <SearchField ref={field} label={t('search.field')} onSearch={setText} />
      </Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0"
      >
        <Box role="radiogroup" aria-label={t('search.chain')} className="flex-row gap-2 px-4">
          {[null, ...CHAINS].map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option ? wording.chain(option) : t('common.all')}
              isOn={option === chain}
              onPress={() => setChain(option)}
            />
          ))}
        </Box>
      </ScrollView>
      <CinemaList text={text} chain={chain} onSelect={handleSelect} />
    </Sheet>
  );
}
