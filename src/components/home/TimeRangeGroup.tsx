import isEqual from 'fast-deep-equal';
import { useAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import type { TimeRange } from '@/lib/models';
import { TIME_PRESET_NAMES, TIME_PRESETS } from '@/lib/timePresets';
import { formatSpan } from '@/utils/plans/spans';
import { findPreset, moveRangeEnd } from '@/utils/tuning/timeRange';

import { Chip } from '../buttons/Chip';
import { Box } from '../elements/Box';
import { FadingBox } from '../elements/FadingBox';
import { Group } from '../forms/Group';
import { Row } from '../forms/Row';
import { TimeField } from '../forms/TimeField';
import { AppText } from '../text/AppText';

const CHOICES = [...TIME_PRESET_NAMES, 'custom'] as const;
const FIELD_LABELS = { timeFrom: 'home.from', timeTo: 'home.to' } as const;

type Turn = { end: keyof TimeRange; before: TimeRange; after: TimeRange };

export function TimeRangeGroup(): ReactElement {
  const { t } = useWording();
  const [state, updateState] = useAtom(plannerStateAtom);

  // A custom range may equal a preset, and its fields must not close under the thumb.
  const [isEditing, setIsEditing] = useState(false);
  const chosen = (!isEditing && findPreset(state)) || 'custom';

  // A wheel passes other values on its way. Each is applied to the range as it was before the wheel turned.
  const [turn, setTurn] = useState<Turn>();

  function handleChoose(choice: (typeof CHOICES)[number]): void {
    setIsEditing(choice === 'custom');
    if (choice !== 'custom') updateState(TIME_PRESETS[choice]);
  }

  function handleMove(end: keyof TimeRange, minutes: number): void {
    setIsEditing(true);
    const range = { timeFrom: state.timeFrom, timeTo: state.timeTo };
    const before = turn?.end === end && isEqual(turn.after, range) ? turn.before : range;
    const after = moveRangeEnd(before, end, minutes);
    setTurn({ end, before, after });
    updateState(after);
  }

  return (
    <Group note={chosen === 'custom' ? t('home.afterMidnight') : undefined}>
      <Box>
        <Row label={t('home.startingBetween')}>
          <AppText variant="value" tone="accent">
            {formatSpan({ start: state.timeFrom, end: state.timeTo }, ' – ')}
          </AppText>
        </Row>
        {/* Padded from outside, since Yoga takes the chips' percent from the box around their row. */}
        <Box className="-mt-1 px-4 pb-2.5">
          <Box
            role="radiogroup"
            aria-label={t('home.startingBetween')}
            className="flex-row flex-wrap gap-x-1.5"
          >
            {CHOICES.map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={t(`home.presets.${choice}`)}
                isOn={choice === chosen}
                className="min-w-[30%] grow"
                onPress={() => handleChoose(choice)}
              />
            ))}
          </Box>
        </Box>
      </Box>
      {chosen === 'custom' &&
        (['timeFrom', 'timeTo'] as const).map((end) => (
          <FadingBox key={end}>
            <TimeField
              label={t(FIELD_LABELS[end])}
              end={end}
              minutes={state[end]}
              onChange={(minutes) => handleMove(end, minutes)}
            />
          </FadingBox>
        ))}
    </Group>
  );
}
