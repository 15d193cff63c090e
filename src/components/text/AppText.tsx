import { Children, type ReactElement } from 'react';

import { MAX_TEXT_SCALE } from '@/lib/layout';

import { PlainText, type PlainTextProps } from '../elements/PlainText';

const VARIANTS = {
  title: { size: 'text-[1.75rem] leading-[2.25rem]', isHeavy: true },
  heading: { size: 'text-[1.3125rem] leading-[1.75rem]', isHeavy: true },
  figure: { size: 'text-[1.125rem] leading-[1.5rem]', isHeavy: true },
  value: { size: 'text-[0.9375rem] leading-[1.25rem]', isHeavy: true },
  smallFigure: { size: 'text-[0.8125rem] leading-[1.25rem]', isHeavy: true },
  tick: { size: 'text-[0.6875rem] leading-[0.9375rem]', isHeavy: true },
  strong: { size: 'text-[1.0625rem] leading-[1.5rem] font-bold', isHeavy: false },
  body: { size: 'text-[1rem] leading-[1.375rem]', isHeavy: false },
  control: { size: 'text-[0.9375rem] leading-[1.25rem]', isHeavy: false },
  note: { size: 'text-[0.8125rem] leading-[1.125rem]', isHeavy: false },
  caption: { size: 'text-[0.75rem] leading-[1rem]', isHeavy: false },
  tab: { size: 'text-[12px] leading-[16px] font-medium', isHeavy: false },
  badge: { size: 'text-[0.6875rem] leading-[1rem] font-bold', isHeavy: false },
};

const TONES = {
  label: 'text-label',
  secondary: 'text-secondary',
  accent: 'text-accent',
  warning: 'text-warning',
  inverse: 'text-inverse',
  white: 'text-white',
};

type AppTextProps = PlainTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
};

export function AppText({
  variant = 'body',
  tone = 'label',
  className = '',
  ...props
}: AppTextProps): ReactElement {
  const { size, isHeavy } = VARIANTS[variant];

  // Nunito has no Hangul, and its fallback would come out thin.
  const face =
    isHeavy && (/[가-힣]/.test(Children.toArray(props.children).join('')) ? 'font-extrabold' : 'font-heavy');

  return (
    <PlainText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      className={`${size} ${face || ''} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
