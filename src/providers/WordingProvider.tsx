import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useInsertionEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { languageAtom } from '@/atoms/settings';
import { WordingContext } from '@/hooks/useWording';
import { i18n } from '@/lib/translations/i18n';
import { setPageLanguage } from '@/services/page';
import { createWording } from '@/utils/wording';

type WordingProviderProps = { children: ReactNode };

/** Gives the whole app one wording, in the chosen language. */
export function WordingProvider({ children }: WordingProviderProps): ReactElement {
  const language = useAtomValue(languageAtom);
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const wording = createWording(t, language);

  // Before anything is measured, since a new language restyles the whole page.
  useInsertionEffect(() => setPageLanguage(language), [language]);

  return <WordingContext value={wording}>{children}</WordingContext>;
}
