import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

type LiveTextProps = ComponentProps<typeof AppText> & { children: string };

/** Text that a screen reader announces when it changes. */
export function LiveText(props: LiveTextProps): ReactElement {
  // On a phone, text is never a live region.
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);

  return <AppText aria-live="polite" {...props} />;
}
