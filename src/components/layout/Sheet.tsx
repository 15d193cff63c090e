import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, type Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type FocusTarget, useSheetFocus } from '@/hooks/useSheetFocus';
import { useWording } from '@/hooks/useWording';

import { getLastPressed } from '../buttons/presses';
import { RoundButton } from '../buttons/RoundButton';
import { Box } from '../elements/Box';
import { TitleBar } from './TitleBar';

type SheetProps = {
  title: string;
  subtitle?: string;
  isSubtitleLive?: boolean;

  /** What gets the focus when the sheet opens, such as a text field. */
  firstFocus?: FocusTarget;
  children: ReactNode;
};

/** The frame of a modal route. */
export function Sheet({ title, subtitle, isSubtitleLive, firstFocus, children }: SheetProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const closeButton = useRef<View>(null);
  const titleRef = useRef<Text>(null);
  useSheetFocus({ title: titleRef, closeButton, firstFocus, getOpener: getLastPressed });

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top + 12 }}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-page flex-1 self-center overflow-hidden rounded-t-[20px] border-[0.5px] border-b-0 border-divider bg-page"
        style={{ paddingBottom: bottom }}
        onAccessibilityEscape={navigation.goBack}
      >
        <Box className="mt-1.5 h-1 w-9 self-center rounded-full bg-divider" />
        <TitleBar
          title={title}
          titleRef={titleRef}
          subtitle={subtitle}
          isSubtitleLive={isSubtitleLive}
          action={
            <RoundButton
              ref={closeButton}
              glyph="close"
              label={t('common.close')}
              onPress={navigation.goBack}
            />
          }
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
