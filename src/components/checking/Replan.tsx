import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { replanAtom } from '@/atoms/archive/checking';
import { useWording } from '@/hooks/useWording';
import type { CinemaDay } from '@/lib/models';
import { listKept } from '@/utils/plans/checkSavedPlan';
import type { ShowingCheck } from '@/utils/plans/checkShowings';

import { PillButton } from '../buttons/PillButton';
import { Group } from '../forms/Group';
import { SwitchRow } from '../forms/SwitchRow';

type ReplanProps = { day: CinemaDay; checks: ShowingCheck[]; onPinned: () => void };

export function Replan({ day, checks, onPinned }: ReplanProps): ReactElement {
  const wording = useWording();
  const replan = useSetAtom(replanAtom);
  const [ticketFilmIds, setTicketFilmIds] = useState<string[]>([]);

  const { t } = wording;
  const soldOut = checks.map(({ latest }) => latest).filter((showing) => showing.soldOut);
  const kept = listKept(checks, ticketFilmIds);
  const keepsSome = kept.length > 0 && kept.length < checks.length;

  function handleTicket(filmId: string, hasTicket: boolean): void {
    setTicketFilmIds(hasTicket ? [...ticketFilmIds, filmId] : ticketFilmIds.filter((id) => id !== filmId));
  }

  return (
    <>
      {soldOut.length > 0 && (
        <Group>
          {soldOut.map((showing) => (
            <SwitchRow
              key={showing.filmId}
              label={t('checking.hasTicket')}
              note={wording.showing(showing)}
              isOn={ticketFilmIds.includes(showing.filmId)}
              onChange={(isOn) => handleTicket(showing.filmId, isOn)}
            />
          ))}
        </Group>
      )}
      <PillButton
        isPrimary
        label={keepsSome ? t('checking.replanAround', { count: kept.length }) : t('checking.replan')}
        onPress={() => replan(day, kept) && onPinned()}
      />
    </>
  );
}
