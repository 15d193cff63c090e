import { createContext, useContext } from 'react';

import { i18n } from '@/lib/translations/i18n';
import { createWording, type Wording } from '@/utils/wording';

export const WordingContext = createContext(createWording(i18n.t, 'en'));

export function useWording(): Wording {
  return useContext(WordingContext);
}
