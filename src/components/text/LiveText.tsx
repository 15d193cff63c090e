import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

type LiveTextProps = ComponentProps<typeof AppText> & { children: string };

/** Text that a screen reader announces when it changes. */
export function LiveText(props: LiveTextProps): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);

  return <AppText aria-live="polite" {...props} />;
}
