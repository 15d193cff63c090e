import { openSettings } from 'expo-linking';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import type { CalendarProblem, Repeats } from '@/atoms/archive/calendar';
import { toastAtom } from '@/atoms/toast';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { openEventForm } from '@/services/calendarForm';
import { createFilmEvents } from '@/utils/sharing/calendarEvents';

import { PillButton } from '../../buttons/PillButton';
import { Notice } from '../../feedback/Notice';

type CalendarNoticeProps = {
  plan: Plan;
  problem: CalendarProblem;
  onAdd: (repeats: Repeats) => void;
  onClose: () => void;
};

export function CalendarNotice({ plan, problem, onAdd, onClose }: CalendarNoticeProps): ReactElement {
  const wording = useWording();
  const showToast = useSetAtom(toastAtom);

  const { t } = wording;

  async function handleOpenForm(index: number): Promise<void> {
    const hasOpened = await openEventForm(createFilmEvents(plan, wording)[index]!);
    if (!hasOpened) showToast({ key: 'calendar.formFailed' });
  }

  if (problem.kind === 'duplicate') {
    const hasRest = problem.showings.length < plan.showings.length;
    const showings = problem.showings.map(wording.showing).join(', ');
    return (
      <Notice
        isWarning
        message={hasRest ? t('calendar.partDuplicate', { showings }) : t('calendar.duplicate')}
      >
        {hasRest && <PillButton label={t('calendar.addRest')} onPress={() => onAdd('skip')} />}
        <PillButton
          label={t(hasRest ? 'calendar.addAll' : 'calendar.addAgain')}
          onPress={() => onAdd('add')}
        />
        <PillButton label={t('common.cancel')} onPress={onClose} />
      </Notice>
    );
  }
  return (
    <Notice isWarning message={t(`calendar.${problem.kind}`)}>
      {problem.kind === 'denied' && (
        <PillButton label={t('calendar.openSettings')} onPress={() => void openSettings()} />
      )}
      {problem.kind === 'unlisted' &&
        plan.showings.map((showing, index) => (
          <PillButton
            key={showing.id}
            label={wording.showing(showing)}
            onPress={() => handleOpenForm(index)}
          />
        ))}
      <PillButton label={t('common.close')} onPress={onClose} />
    </Notice>
  );
}
