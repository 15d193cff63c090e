import { formatMinutes, type Showing } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import { toSpan } from '@/utils/plans/spans';
import { joinFacts } from '@/utils/wording';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { SeatsLabel } from '../plans/SeatsLabel';
import { AppText } from '../text/AppText';

const LOOKS = {
  pinned: { frame: 'border-solid border-accent bg-tint', tone: 'accent' },
  open: { frame: 'border-solid border-divider bg-page', tone: 'label' },
  faint: { frame: 'border-dashed border-divider bg-card', tone: 'secondary' },
} as const;

type ShowingTileProps = {
  showing: Showing;
  isPinned: boolean;
  givesPlans: boolean;

  /** Another showing of this version starts at the same time, so only the screen tells them apart. */
  hasTwin: boolean;
  className: string;
  onToggle: (showing: Showing) => void;
};

export function ShowingTile({
  showing,
  isPinned,
  givesPlans,
  hasTwin,
  className,
  onToggle,
}: ShowingTileProps): ReactElement {
  const wording = useWording();

  const { t } = wording;
  const { frame, tone } = LOOKS[isPinned ? 'pinned' : givesPlans ? 'open' : 'faint'];
  const name = joinFacts(
    t('films.pin', { showing: wording.showing(showing) }),
    wording.hall(showing),
    wording.seats(showing),
    !givesPlans && t('films.givesNoPlan'),
  );

  return (
    <Tappable
      role="checkbox"
      aria-checked={isPinned}
      aria-label={name}
      className={`p-0.5 ${className}`}
      onPress={() => onToggle(showing)}
    >
      <Box className={`grow items-center justify-center rounded-[10px] border px-0.5 py-1.5 ${frame}`}>
        <AppText variant={givesPlans || isPinned ? 'value' : 'control'} tone={tone}>
          {formatMinutes(toSpan(showing).start)}
        </AppText>
        {hasTwin && (
          <AppText variant="caption" tone="secondary" className="max-w-full text-center">
            {wording.screen(showing)}
          </AppText>
        )}
        {isPinned ? (
          <AppText variant="caption" tone="accent" className="font-semibold">
            {t('plan.pinned')}
          </AppText>
        ) : (
          <SeatsLabel showing={showing} wording={wording} />
        )}
      </Box>
    </Tappable>
  );
}
