import type { ReactElement } from 'react';

import { Tappable } from '../../buttons/Tappable';
import { AppText } from '../../text/AppText';
import { Glyph, type GlyphName } from '../../text/Glyph';

/** `fullLabel` is for screen readers, where the tile has room only for part of it. */
type ActionTileProps = { glyph: GlyphName; label: string; fullLabel?: string; onPress: () => void };

export function ActionTile({ glyph, label, fullLabel, onPress }: ActionTileProps): ReactElement {
  return (
    <Tappable
      aria-label={fullLabel}
      className="flex-1 items-center gap-1 rounded-group bg-card px-1 py-2.5"
      onPress={onPress}
    >
      <Glyph name={glyph} size={22} tone="accent" />
      <AppText variant="caption" tone="accent" className="text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
