import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';

export function useDialogKeys(closeButton: RefObject<View | null>, onClose: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    closeButton.current?.focus();
    return () => opener?.focus({ preventScroll: true });
  }, [closeButton, opener]);

  // In the capture phase, since a text field keeps its keys to itself.
  useEffect(() => {
    function handleKeyDown({ key, isComposing }: KeyboardEvent): void {
      if (key === 'Escape' && !isComposing) onClose();
    }
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [onClose]);
}
