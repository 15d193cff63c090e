import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialogKeys } from '@/hooks/useDialogKeys';
import { useWording } from '@/hooks/useWording';

import { RoundButton } from '../buttons/RoundButton';
import { TitleBar } from './TitleBar';

type SheetProps = { title: string; subtitle?: string; children: ReactNode };

/** The frame of a modal route. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const closeButton = useRef<View>(null);
  useDialogKeys(closeButton, navigation.goBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top + 12 }}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-page flex-1 self-center overflow-hidden rounded-t-[20px] border-[0.5px] border-b-0 border-divider bg-page"
        style={{ paddingBottom: bottom }}
      >
        <View className="mt-1.5 h-1 w-9 self-center rounded-full bg-divider" />
        <TitleBar
          title={title}
          subtitle={subtitle}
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
