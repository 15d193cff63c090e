import type { ReactElement } from 'react';

import { GlyphButton } from '../buttons/GlyphButton';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

type StepperProps = {
  value: number;

  /** In rising order. */
  choices: readonly number[];
  text: string;
  labels: { group: string; less: string; more: string };
  onChange: (value: number) => void;
};

export function Stepper({ value, choices, text, labels, onChange }: StepperProps): ReactElement {
  const less = choices.filter((choice) => choice < value).pop();
  const more = choices.find((choice) => choice > value);

  return (
    <Box role="group" aria-label={labels.group} className="max-w-full flex-row items-center justify-between">
      <Box className="absolute inset-x-0 inset-y-1 rounded-[20px] bg-fill" />
      <GlyphButton
        isRepeatable
        glyph="remove"
        label={labels.less}
        accessibilityValue={{ text }}
        disabled={less === undefined}
        onPress={() => onChange(less!)}
      />
      <AppText variant="value" aria-live="polite" className="-mx-1 min-w-[3.25rem] shrink py-1 text-center">
        {text}
      </AppText>
      <GlyphButton
        isRepeatable
        glyph="add"
        label={labels.more}
        accessibilityValue={{ text }}
        disabled={more === undefined}
        onPress={() => onChange(more!)}
      />
    </Box>
  );
}
