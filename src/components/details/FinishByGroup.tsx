import { DAY_MINUTES, formatMinutes } from '@cinema/showtimes';
import { type ReactElement, useState } from 'react';

import { useWording } from '@/hooks/useWording';
import { FINISH_PRESETS } from '@/lib/timePresets';

import { Chip } from '../buttons/Chip';
import { Box } from '../elements/Box';
import { Group } from '../forms/Group';
import { Row } from '../forms/Row';
import { TimeField } from '../forms/TimeField';
import { AppText } from '../text/AppText';

const PRESETS = [null, ...FINISH_PRESETS];

type FinishByGroupProps = { finishBy: number | null; onChange: (finishBy: number | null) => void };

export function FinishByGroup({ finishBy, onChange }: FinishByGroupProps): ReactElement {
  const { t } = useWording();

  // A custom time may pass through a preset, and its field must not close under the thumb.
  const [isCustom, setIsCustom] = useState(!PRESETS.includes(finishBy));

  const describe = (minutes: number | null): string =>
    minutes === null ? t('details.any') : formatMinutes(minutes);

  function handleChoose(minutes: number | null, isCustom: boolean): void {
    setIsCustom(isCustom);
    onChange(minutes);
  }

  return (
    <Group note={isCustom ? t('home.afterMidnight') : undefined}>
      <Box>
        <Row label={t('details.finishBy')}>
          <AppText variant="value" tone="accent">
            {describe(finishBy)}
          </AppText>
        </Row>
        <Box
          role="radiogroup"
          aria-label={t('details.finishBy')}
          className="-mt-1 flex-row flex-wrap gap-x-1 px-3 pb-2.5"
        >
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={describe(preset)}
              isOn={!isCustom && preset === finishBy}
              className="grow"
              onPress={() => handleChoose(preset, false)}
            />
          ))}
          <Chip
            role="radio"
            label={t('home.presets.custom')}
            isOn={isCustom}
            className="grow"
            onPress={() => handleChoose(finishBy ?? DAY_MINUTES, true)}
          />
        </Box>
      </Box>
      {isCustom && finishBy !== null && (
        <TimeField label={t('details.finishTime')} end="timeTo" minutes={finishBy} onChange={onChange} />
      )}
    </Group>
  );
}
