import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { addPlanToCalendarAtom, type CalendarProblem, type Repeats } from '@/atoms/archive/calendar';
import { toastAtom } from '@/atoms/toast';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTextBasis } from '@/hooks/useTextBasis';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { copyText } from '@/services/clipboard';
import { createPlanText } from '@/utils/sharing/planText';

import { Box } from '../../elements/Box';
import { PosterShare } from '../Poster/PosterShare';
import { ActionTile } from './ActionTile';
import { CalendarNotice } from './CalendarNotice';
import { SavedCopyNotice } from './SavedCopyNotice';

// Two pairs, so that four tiles wrap to two rows of two.
const PAIR_WIDTH = 136;

type PlanActionsProps = { plan: Plan; onDelete?: () => void };

export function PlanActions({ plan, onDelete }: PlanActionsProps): ReactElement {
  const wording = useWording();
  const basis = useTextBasis(PAIR_WIDTH);
  const saving = useSaveAction(plan);
  const addToCalendar = useSetAtom(addPlanToCalendarAtom);
  const showToast = useSetAtom(toastAtom);
  const [isSharing, setIsSharing] = useState(false);
  const [problem, setProblem] = useState<CalendarProblem | null>(null);

  const { t } = wording;
  const pair = { className: 'max-w-full grow flex-row gap-2', style: basis };

  async function handleCopy(): Promise<void> {
    showToast({
      key: (await copyText(createPlanText(plan, wording))) ? 'sharing.copied' : 'sharing.copyFailed',
    });
  }

  async function handleAdd(repeats: Repeats): Promise<void> {
    setProblem(null);
    setProblem(await addToCalendar({ plan, wording, repeats }));
  }

  function handleShared(hasWorked: boolean): void {
    setIsSharing(false);
    if (!hasWorked) showToast({ key: 'sharing.shareFailed' });
  }

  return (
    <Box className="gap-2">
      <SavedCopyNotice plan={plan} />
      {problem && (
        <CalendarNotice plan={plan} problem={problem} onAdd={handleAdd} onClose={() => setProblem(null)} />
      )}
      <Box className="flex-row flex-wrap gap-2">
        <Box {...pair}>
          {onDelete ? (
            <ActionTile glyph="trash-outline" label={t('archive.delete')} onPress={onDelete} />
          ) : (
            <ActionTile
              glyph={saving.glyph}
              label={t(saving.isSaved ? 'plan.savedShort' : 'plan.save')}
              fullLabel={saving.label}
              onPress={saving.save}
            />
          )}
          <ActionTile
            glyph="image-outline"
            label={t('sharing.shareImage')}
            onPress={() => setIsSharing(true)}
          />
        </Box>
        <Box {...pair}>
          <ActionTile glyph="copy-outline" label={t('sharing.copyText')} onPress={handleCopy} />
          <ActionTile
            glyph="calendar-outline"
            label={t('calendar.short')}
            fullLabel={t('calendar.add')}
            onPress={() => handleAdd('ask')}
          />
        </Box>
      </Box>
      {isSharing && <PosterShare plan={plan} onDone={handleShared} />}
    </Box>
  );
}
