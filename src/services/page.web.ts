import './page.css';

import type { Language } from '@/lib/models';

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}
