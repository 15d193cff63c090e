import type { ReactElement } from 'react';

import { useSaveAction } from '@/hooks/useSaveAction';
import type { Plan } from '@/lib/models';

import { GlyphButton } from '../../buttons/GlyphButton';

type SaveButtonProps = { plan: Plan };

export function SaveButton({ plan }: SaveButtonProps): ReactElement {
  const { glyph, label, save } = useSaveAction(plan);

  return (
    <GlyphButton
      glyph={glyph}
      label={label}
      tone="accent"
      className="absolute right-0.5 top-0.5"
      onPress={save}
    />
  );
}
