import { useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toastAtom } from '@/atoms/toast';
import { useBarHeights } from '@/hooks/useBarHeights';
import { useWording } from '@/hooks/useWording';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { FadingBox } from '../elements/FadingBox';
import { AppText } from '../text/AppText';
import { LiveText } from '../text/LiveText';

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 8000;

export function ToastHost(): ReactElement {
  const { t } = useWording();
  const { tabBar } = useBarHeights();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;

    // It would cover the toast.
    Keyboard.dismiss();
    const timer = setTimeout(() => setToast(null), toast.onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + tabBar + 3 }}
    >
      {toast && (
        <FadingBox
          key={toast.key}
          pointerEvents={toast.onUndo ? 'auto' : 'none'}
          style={{ maxWidth: '100%' }}
        >
          <Box className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-4 rounded-[22px] bg-label px-4">
            <LiveText variant="control" tone="inverse" className="max-w-full py-2">
              {t(toast.key, { replace: toast.values })}
            </LiveText>
            {toast.onUndo && (
              <Tappable className="justify-center" onPress={handleUndo}>
                <AppText variant="control" tone="inverse" className="font-bold underline">
                  {t('common.undo')}
                </AppText>
              </Tappable>
            )}
          </Box>
        </FadingBox>
      )}
    </View>
  );
}
