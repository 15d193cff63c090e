import type { ReactElement } from 'react';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

type SegmentsProps<T> = {
  label: string;
  options: readonly T[];
  value: T;
  getLabel: (option: T) => string;
  onChange: (option: T) => void;
  className?: string;

  /** Two options to a line, for a narrow column. */
  isGrid?: boolean;

  /** Only as wide as its options, to stand beside a label. Yoga would give growing options the whole line. */
  isSnug?: boolean;
};

export function Segments<T extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
  className = '',
  isGrid,
  isSnug,
}: SegmentsProps<T>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} className={`flex-row flex-wrap ${className}`}>
      <Box className="absolute inset-x-0 inset-y-1 rounded-[20px] bg-fill" />
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          className={`px-0.5 py-1.5 ${isSnug ? '' : 'grow'} ${isGrid ? 'w-1/2' : ''}`}
          onPress={() => onChange(option)}
        >
          <Box
            className={`min-h-8 items-center justify-center rounded-[18px] px-1.5 ${option === value ? 'bg-thumb' : 'bg-transparent'}`}
          >
            <AppText variant="control" tone={option === value ? 'accent' : 'label'} className="font-semibold">
              {getLabel(option)}
            </AppText>
          </Box>
        </Tappable>
      ))}
    </Box>
  );
}
