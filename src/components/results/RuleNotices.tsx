import type { Cinema } from '@cinema/showtimes';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { limitsAtom } from '@/atoms/planning/limits';
import { withdrawnPinsAtom } from '@/atoms/planning/pins';
import { useWording } from '@/hooks/useWording';

import { PillButton } from '../buttons/PillButton';
import { Notice } from '../feedback/Notice';

type RuleNoticesProps = { cinema: Cinema };

export function RuleNotices({ cinema }: RuleNoticesProps): ReactElement {
  const wording = useWording();
  const limits = useAtomValue(limitsAtom);
  const [withdrawnPins, dismiss] = useAtom(withdrawnPinsAtom);

  const { t } = wording;
  const showings = withdrawnPins.map(wording.showing).join(', ');

  return (
    <>
      {withdrawnPins.length > 0 && (
        <Notice
          isWarning
          message={t('rules.pins.withdrawn', { chain: wording.chain(cinema.chain), showings })}
        >
          <PillButton label={t('common.close')} onPress={dismiss} />
        </Notice>
      )}
      {limits.map(({ rule, notice }) => notice && <Notice key={rule} message={notice(wording)} />)}
    </>
  );
}
