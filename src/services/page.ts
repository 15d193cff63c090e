import type { Language } from '@/lib/models';

/** Only a web page declares its language. */
export const setPageLanguage: (language: Language) => void = () => {};
