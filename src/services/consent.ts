import type { AdConsent } from '@/lib/models';
import { adConsentFile } from '@/storage/settingsFiles';

export type ConsentStore = {
  read: () => AdConsent | null;
  save: (consent: AdConsent) => void;
};

/** The local version. A consent vendor's store would take its place here. */
export const consentStore: ConsentStore = adConsentFile;
