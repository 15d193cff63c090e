import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { AD_SLOT_HEIGHT } from '@/lib/layout';

import { AppText } from '../text/AppText';

/** The local version: an empty banner. A vendor's banner would go inside it, given `adConsentAtom`. */
export function AdSlot(): ReactElement {
  const { t } = useWording();

  return (
    <View
      aria-hidden
      className="items-center justify-center border-t-[0.5px] border-divider"
      style={{ height: AD_SLOT_HEIGHT }}
    >
      <AppText variant="caption" tone="secondary">
        {t('common.ad')}
      </AppText>
    </View>
  );
}
