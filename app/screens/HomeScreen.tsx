import { isSampleCinema } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { cinemaAtom, plannerStateAtom, stripDateAtom } from '@/atoms/planning/plannerState';
import { startDayAtom } from '@/atoms/snapshots/currentDay';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { CinemaChips } from '@/components/cinemas/CinemaChips';
import { Box } from '@/components/elements/Box';
import { StorageProblems } from '@/components/feedback/StorageProblems';
import { DateStrip } from '@/components/home/DateStrip';
import { OptionsGroup } from '@/components/home/OptionsGroup';
import { TimeRangeGroup } from '@/components/home/TimeRangeGroup';
import { Page } from '@/components/layout/Page';
import { TitleBar } from '@/components/layout/TitleBar';
import { useWording } from '@/hooks/useWording';
import { joinFacts } from '@/utils/wording';

import type { ScreenProps } from '../navigation/routes';

// A reply that comes this soon is waited for, so that Results are drawn once, with no flash of a spinner.
const QUICK_REPLY_MS = 100;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const wording = useWording();
  const cinema = useAtomValue(cinemaAtom);
  const date = useAtomValue(stripDateAtom);
  const updateState = useSetAtom(plannerStateAtom);
  const startDay = useSetAtom(startDayAtom);

  const { t } = wording;
  const subtitle =
    cinema &&
    joinFacts(
      t('home.currentCinema'),
      wording.chain(cinema.chain),
      isSampleCinema(cinema) && t('common.sample'),
    );

  function handleSearch(): void {
    navigation.navigate('CinemaSearch');
  }

  async function handlePlan(): Promise<void> {
    updateState({ date });
    await Promise.race([startDay(), new Promise((resolve) => setTimeout(resolve, QUICK_REPLY_MS))]);
    navigation.navigate('Results');
  }

  return (
    <Page hasAd>
      <TitleBar
        isLarge
        title={cinema ? wording.branch(cinema) : t('home.title')}
        subtitle={subtitle ?? t('home.subtitle')}
        action={<RoundButton glyph="search" label={t('search.title')} onPress={handleSearch} />}
      />
      <ScrollView contentContainerClassName="gap-3 px-4 py-2">
        <StorageProblems />
        {!cinema && <PillButton isPrimary label={t('home.addCinema')} onPress={handleSearch} />}
        <CinemaChips />
        <DateStrip />
        <TimeRangeGroup />
        <OptionsGroup onOpenDetails={() => navigation.navigate('Details')} />
      </ScrollView>
      <Box className="px-4 pb-3 pt-2">
        <PillButton isPrimary label={t('home.plan')} disabled={!cinema} onPress={handlePlan} />
      </Box>
    </Page>
  );
}
