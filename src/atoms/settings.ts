import { getLocales } from 'expo-localization';

import type { AdConsent, Language } from '@/lib/models';
import { consentStore } from '@/services/consent';
import { languageFile } from '@/storage/settingsFiles';

import { createPreferenceAtom } from './stored';

export const languageAtom = createPreferenceAtom<Language>(languageFile, () =>
  getLocales()[0].languageCode === 'ko' ? 'ko' : 'en',
);

export const adConsentAtom = createPreferenceAtom<AdConsent>(consentStore, () => 'unknown');
