import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Box } from '../elements/Box';
import { Glyph, type GlyphName } from '../text/Glyph';
import { LiveText } from '../text/LiveText';

/** Without a glyph it shows a spinner. */
type EmptyStateProps = { message: string; glyph?: GlyphName; children?: ReactNode };

export function EmptyState({ message, glyph, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();

  return (
    <Box className="items-center gap-3 px-4 py-10">
      {glyph ? (
        <Glyph name={glyph} size={36} tone="secondary" />
      ) : (
        <ActivityIndicator aria-label={message} color={palette.secondary} />
      )}
      <LiveText tone="secondary" className="max-w-[420px] text-center">
        {message}
      </LiveText>
      {children}
    </Box>
  );
}
