import { createContext, use } from 'react';

import type { Messages } from './define-messages';
import type { Language } from './language';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useMessages<T>(messages: Messages<T>): T {
  return messages[useLanguage()];
}
