import type { Language } from './language';

export type Messages<T> = Readonly<Record<Language, T>>;

/**
 * Declares messages in every language. English sets the keys and parameters,
 * so a missing or extra translation is a type error.
 */
export function defineMessages<T>(messages: {
  readonly en: T;
  readonly 'zh-Hant': NoInfer<T>;
  readonly 'zh-Hans': NoInfer<T>;
}): Messages<T> {
  return messages;
}
