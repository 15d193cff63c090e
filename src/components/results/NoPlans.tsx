import { addDays, type Cinema } from '@cinema/showtimes';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { todayAtom } from '@/atoms/clock';
import { dateAtom, plannerStateAtom } from '@/atoms/planning/plannerState';
import { tuningAtom } from '@/atoms/planning/tuning';
import { dayLoadAtom, hasDayPassedAtom } from '@/atoms/snapshots/currentDay';
import { useWording } from '@/hooks/useWording';
import type { Change } from '@/utils/tuning/changes';
import type { EmptyResult } from '@/utils/tuning/emptyResult';

import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { FailureActions } from './FailureActions';

/** `empty` is null while there is no snapshot to search. */
type NoPlansProps = { cinema: Cinema; empty: EmptyResult | null };

export function NoPlans({ cinema, empty }: NoPlansProps): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const failure = useAtomValue(dayLoadAtom)?.failure;
  const hasDayPassed = useAtomValue(hasDayPassedAtom);
  const today = useAtomValue(todayAtom);
  const date = useAtomValue(dateAtom);
  const updateState = useSetAtom(plannerStateAtom);
  const setTuning = useSetAtom(tuningAtom);

  const { t } = wording;
  const chain = wording.chain(cinema.chain);

  function describeChange({ kind, amount, unmarked = [] }: Change): string {
    return t(`fixes.${kind}`, { amount, film: unmarked.map(wording.title).join() });
  }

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
  if (!empty) {
    return failure ? (
      <EmptyState glyph="cloud-offline-outline" message={t(`failures.${failure}`, { chain })}>
        <FailureActions chain={cinema.chain} />
      </EmptyState>
    ) : (
      <EmptyState message={t('snapshot.loading', { chain })} />
    );
  }

  const films = empty.conflict.map((film) => `\n• ${wording.title(film)}`).join('');
  return (
    <EmptyState
      glyph="film-outline"
      message={t(`empty.${empty.cause}`, { chain, films, limit: empty.maxFilms })}
    >
      {empty.fixes.map(({ changes, tuning }, index) => (
        <PillButton
          key={index}
          testID="fix"
          label={changes.map(describeChange).join('\n+ ')}
          onPress={() => setTuning(tuning)}
        />
      ))}
      {empty.fixes.length === 0 && <PillButton label={t('empty.otherDate')} onPress={navigation.goBack} />}
    </EmptyState>
  );
}
