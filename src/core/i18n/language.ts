import { object, type ObjectSchema, string } from 'yup';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Readonly<Record<Language, string>>;

export const localizedTextSchema: ObjectSchema<LocalizedText> = object({
  en: string().defined(),
  'zh-Hant': string().defined(),
  'zh-Hans': string().defined(),
});

/** Returns the interface language for a BCP 47 tag such as `zh-Hans-HK`. */
export function getLanguageForLocale(localeTag: string): Language {
  const subtags = localeTag.toLowerCase().split(/[-_]/);
  if (subtags[0] !== 'zh' && subtags[0] !== 'yue') return 'en';
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = ['hant', 'yue', 'hk', 'mo', 'tw'].some((subtag) =>
    subtags.includes(subtag)
  );
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
