import type { Cinema } from '@cinema/showtimes';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { todayAtom } from '@/atoms/clock';
import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { dayLoadAtom, hasDayPassedAtom, loadDayAtom, snapshotAtom } from '@/atoms/snapshots/currentDay';
import { useWording } from '@/hooks/useWording';
import { formatSpan } from '@/utils/plans/spans';
import { findPreset } from '@/utils/tuning/timeRange';
import { joinFacts } from '@/utils/wording';

import { RoundButton } from '../buttons/RoundButton';
import { TitleBar } from '../layout/TitleBar';

type ResultsTitleBarProps = { cinema: Cinema; onBack: () => void };

export function ResultsTitleBar({ cinema, onBack }: ResultsTitleBarProps): ReactElement {
  const wording = useWording();
  const { date, timeFrom, timeTo } = useAtomValue(plannerStateAtom);
  const hasDayPassed = useAtomValue(hasDayPassedAtom);
  const today = useAtomValue(todayAtom);
  const snapshot = useAtomValue(snapshotAtom);
  const { isLoading } = useAtomValue(dayLoadAtom);
  const loadDay = useSetAtom(loadDayAtom);

  const { t } = wording;
  const range = findPreset({ timeFrom, timeTo }) !== 'allDay' && formatSpan({ start: timeFrom, end: timeTo });
  const fetched = snapshot && t('snapshot.fetched', { time: wording.instant(snapshot.fetchedAt, today) });

  return (
    <TitleBar
      title={wording.date(date, 'long')}
      subtitle={joinFacts(wording.cinema(cinema), range, fetched)}
      action={
        <RoundButton
          glyph="refresh"
          label={t('snapshot.refresh')}
          aria-busy={isLoading}
          disabled={isLoading || hasDayPassed}
          onPress={() => loadDay('refresh')}
        />
      }
      onBack={onBack}
    />
  );
}
