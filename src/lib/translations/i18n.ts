import { createInstance } from 'i18next';

import { en, ko } from './resources';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only interfaces merge
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,

  // React draws strings as text, so escaping would show as entities.
  interpolation: { escapeValue: false },
});
