import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '../buttons/GlyphButton';
import { AppText } from '../text/AppText';

type StepperProps = {
  value: number;
  range: { min: number; max: number; step: number };
  text: string;
  labels: { group: string; less: string; more: string };
  onChange: (value: number) => void;
};

export function Stepper({ value, range, text, labels, onChange }: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={labels.group} className="flex-row items-center justify-between">
      <View className="absolute inset-x-0 inset-y-1 rounded-[20px] bg-fill" />
      <GlyphButton
        glyph="remove"
        label={labels.less}
        accessibilityValue={{ text }}
        disabled={value <= range.min}
        onPress={() => onChange(value - range.step)}
      />
      <AppText variant="value" aria-live="polite" className="-mx-1 min-w-[3.25rem] py-1 text-center">
        {text}
      </AppText>
      <GlyphButton
        glyph="add"
        label={labels.more}
        accessibilityValue={{ text }}
        disabled={value >= range.max}
        onPress={() => onChange(value + range.step)}
      />
    </View>
  );
}
