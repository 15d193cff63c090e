import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { SheetParts } from './useSheetFocus';

export function useSheetFocus({ closeButton, firstFocus }: SheetParts): void {
  const navigation = useNavigation();
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    (firstFocus ?? closeButton).current?.focus();
    return () => opener?.focus({ preventScroll: true });
  }, [firstFocus, closeButton, opener]);

  // In the capture phase, since a text field keeps its keys to itself.
  useEffect(() => {
    function handleKeyDown({ key, isComposing }: KeyboardEvent): void {
      if (key === 'Escape' && !isComposing && navigation.isFocused()) navigation.goBack();
    }
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [navigation]);
}
