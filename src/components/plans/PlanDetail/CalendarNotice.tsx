import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import type { CalendarProblem } from '@/atoms/archive/calendar';
import { useWording } from '@/hooks/useWording';

import { PillButton } from '../../buttons/PillButton';
import { Notice } from '../../feedback/Notice';

type CalendarNoticeProps = { problem: CalendarProblem; onAddAgain: () => void; onClose: () => void };

export function CalendarNotice({ problem, onAddAgain, onClose }: CalendarNoticeProps): ReactElement {
  const { t } = useWording();

  return (
    <Notice isWarning message={t(`calendar.${problem}`)}>
      {problem === 'denied' && (
        <PillButton label={t('calendar.openSettings')} onPress={() => void openSettings()} />
      )}
      {problem === 'duplicate' && <PillButton label={t('calendar.addAgain')} onPress={onAddAgain} />}
      <PillButton label={t(problem === 'duplicate' ? 'common.cancel' : 'common.close')} onPress={onClose} />
    </Notice>
  );
}
