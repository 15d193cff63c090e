import { useAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { TIME_PRESET_NAMES, TIME_PRESETS } from '@/lib/timePresets';
import { formatSpan } from '@/utils/plans/spans';
import { findPreset, moveRangeEnd } from '@/utils/tuning/timeRange';

import { Chip } from '../buttons/Chip';
import { Group } from '../forms/Group';
import { Row } from '../forms/Row';
import { TimeField } from '../forms/TimeField';
import { AppText } from '../text/AppText';

const CHOICES = [...TIME_PRESET_NAMES, 'custom'] as const;
const FIELD_LABELS = { timeFrom: 'home.from', timeTo: 'home.to' } as const;

export function TimeRangeGroup(): ReactElement {
  const { t } = useWording();
  const [state, updateState] = useAtom(plannerStateAtom);

  // A custom range may equal a preset, and its fields must not close under the thumb.
  const [isEditing, setIsEditing] = useState(false);
  const chosen = (!isEditing && findPreset(state)) || 'custom';

  function handleChoose(choice: (typeof CHOICES)[number]): void {
    setIsEditing(choice === 'custom');
    if (choice !== 'custom') updateState(TIME_PRESETS[choice]);
  }

  function handleMove(end: keyof typeof FIELD_LABELS, minutes: number): void {
    setIsEditing(true);
    updateState(moveRangeEnd(state, end, minutes));
  }

  return (
    <Group note={chosen === 'custom' ? t('home.afterMidnight') : undefined}>
      <View>
        <Row label={t('home.startingBetween')}>
          <AppText variant="value" tone="accent">
            {formatSpan({ start: state.timeFrom, end: state.timeTo }, ' – ')}
          </AppText>
        </Row>
        <View
          role="radiogroup"
          aria-label={t('home.startingBetween')}
          className="-mt-1 flex-row flex-wrap gap-x-2 px-4 pb-2.5"
        >
          {CHOICES.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={t(`home.presets.${choice}`)}
              isOn={choice === chosen}
              className="grow basis-[30%]"
              onPress={() => handleChoose(choice)}
            />
          ))}
        </View>
      </View>
      {chosen === 'custom' &&
        (['timeFrom', 'timeTo'] as const).map((end) => (
          <Animated.View key={end} entering={FadeIn}>
            <TimeField
              label={t(FIELD_LABELS[end])}
              end={end}
              minutes={state[end]}
              onChange={(minutes) => handleMove(end, minutes)}
            />
          </Animated.View>
        ))}
    </Group>
  );
}
