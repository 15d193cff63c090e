import { addDays, type Cinema } from '@cinema/showtimes';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { todayAtom } from '@/atoms/clock';
import { dateAtom, plannerStateAtom } from '@/atoms/planning/plannerState';
import { tuningAtom } from '@/atoms/planning/tuning';
import { hasDayPassedAtom } from '@/atoms/snapshots/currentDay';
import { useWording } from '@/hooks/useWording';
import type { EmptyResult } from '@/utils/tuning/emptyResult';
import type { Phrase } from '@/utils/tuning/rules/rule';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { NoSnapshot } from '../snapshots/NoSnapshot';

/** `empty` is null while there is no snapshot to search. */
type NoPlansProps = { cinema: Cinema; empty: EmptyResult | null };

export function NoPlans({ cinema, empty }: NoPlansProps): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const hasDayPassed = useAtomValue(hasDayPassedAtom);
  const today = useAtomValue(todayAtom);
  const date = useAtomValue(dateAtom);
  const updateState = useSetAtom(plannerStateAtom);
  const setTuning = useSetAtom(tuningAtom);

  const { t } = wording;
  const list = (phrases: Phrase[]): string => phrases.map((phrase) => `\n• ${phrase(wording)}`).join('');

  if (hasDayPassed || empty?.cause === 'dayOver') {
    const isBeforeToday = date < today;
    return (
      <EmptyState glyph="moon-outline" message={t(hasDayPassed ? 'empty.dayPassed' : 'empty.dayOver')}>
        <PillButton
          label={t(isBeforeToday ? 'empty.planToday' : 'empty.planTomorrow')}
          onPress={() => updateState({ date: isBeforeToday ? today : addDays(today, 1) })}
        />
      </EmptyState>
    );
  }
  if (!empty) return <NoSnapshot cinema={cinema} />;

  const sentences = [
    t(`empty.${empty.cause}`, {
      chain: wording.chain(cinema.chain),
      films: list(empty.films),
      limit: empty.maxFilms,
    }),
    ...(empty.obstacles.length > 0 ? [t('empty.obstacles', { rules: list(empty.obstacles) })] : []),
  ];
  return (
    <EmptyState glyph="film-outline" message={sentences.join('\n\n')}>
      {empty.fixes.map(({ steps, tuning }, index) => (
        <PillButton
          key={index}
          testID="fix"
          label={steps.map(({ label }) => label(wording)).join('\n+ ')}
          onPress={() => setTuning(tuning)}
        />
      ))}
      {empty.fixes.length === 0 && <PillButton label={t('empty.otherDate')} onPress={navigation.goBack} />}
    </EmptyState>
  );
}
