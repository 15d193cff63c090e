import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { type RefObject, useEffect, useState } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

export type FocusTarget = RefObject<HostInstance | null>;

export type SheetParts = {
  title: FocusTarget;
  closeButton: FocusTarget;
  firstFocus: FocusTarget | undefined;
  getOpener: () => HostInstance | undefined;
};

function moveScreenReader(target: HostInstance | null | undefined): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

/** Moves the focus into a sheet once it has opened, and back to what opened it once it has gone. */
export function useSheetFocus({ title, firstFocus, getOpener }: SheetParts): void {
  const navigation = useNavigation<StackNavigationProp<ParamListBase>>();
  const [opener] = useState(getOpener);

  // Only the first time: a swipe that is let go also ends in a transition.
  useEffect(() => {
    const stopListening = navigation.addListener('transitionEnd', ({ data }) => {
      stopListening();
      if (data.closing) return;
      firstFocus?.current?.focus();
      moveScreenReader((firstFocus ?? title).current);
    });
    return stopListening;
  }, [navigation, firstFocus, title]);

  useEffect(() => () => moveScreenReader(opener?.isConnected ? opener : null), [opener]);
}
