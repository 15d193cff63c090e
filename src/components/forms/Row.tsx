import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';

import { useTextBasis } from '@/hooks/useTextBasis';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';

// With large text the control wraps under its label.
const ROW = 'min-h-row flex-row flex-wrap content-center items-center justify-end gap-x-2 px-4 py-0.5';

const LABEL_WIDTH = 96;

type RowProps = Pick<ComponentProps<typeof Tappable>, 'role' | 'aria-checked' | 'aria-expanded'> & {
  label: string;
  note?: string;
  tone?: 'label' | 'accent';
  children?: ReactNode;
  onPress?: () => void;
};

export function Row({ label, note, tone, children, onPress, ...props }: RowProps): ReactElement {
  const basis = useTextBasis(LABEL_WIDTH);
  const noteId = useId();

  // A phone reads the hint, and a browser the description.
  const described = note && { 'aria-label': label, accessibilityHint: note, 'aria-describedby': noteId };
  const content = (
    <>
      <Box className="max-w-full grow py-2" style={basis}>
        <AppText tone={tone}>{label}</AppText>
        {note && (
          <AppText id={noteId} variant="note" tone="secondary">
            {note}
          </AppText>
        )}
      </Box>
      {children}
    </>
  );
  return onPress ? (
    <Tappable className={ROW} onPress={onPress} {...described} {...props}>
      {content}
    </Tappable>
  ) : (
    <Box className={ROW}>{content}</Box>
  );
}
