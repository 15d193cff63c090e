import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createWording, type Wording } from '@/utils/wording';

export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  return useMemo(() => createWording(t, language), [t, language]);
}
