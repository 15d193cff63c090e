import { LAST_MINUTE } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';

import { Box } from '../elements/Box';
import { Row } from './Row';
import type { TimeFieldProps } from './TimeField';

// A browser's time input stops at 23:59.
export function TimeField({ label, minutes, onChange }: TimeFieldProps): ReactElement {
  const { t } = useWording();
  const [hour, minute] = [Math.floor(minutes / 60), minutes % 60];
  const parts = [
    {
      name: t('home.hourOf', { field: label }),
      value: hour,
      count: (LAST_MINUTE + 1) / 60,
      toMinutes: (next: number) => next * 60 + minute,
    },
    {
      name: t('home.minuteOf', { field: label }),
      value: minute,
      count: 60,
      toMinutes: (next: number) => hour * 60 + next,
    },
  ];

  return (
    <Row label={label}>
      <Box className="flex-row gap-1">
        {parts.map(({ name, value, count, toMinutes }) => (
          <select
            key={name}
            aria-label={name}
            value={value}
            className="min-h-11 rounded-[10px] bg-page px-2 font-heavy text-accent"
            onChange={({ target }) => onChange(toMinutes(Number(target.value)))}
          >
            {Array.from({ length: count }, (_, option) => (
              <option key={option} value={option}>
                {String(option).padStart(2, '0')}
              </option>
            ))}
          </select>
        ))}
      </Box>
    </Row>
  );
}
