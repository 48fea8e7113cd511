import { boolean, number, object, type ObjectSchema, string } from 'yup';

import {
  getLanguageForLocale,
  type Language,
  LANGUAGES,
} from '@/core/i18n/language';

export const SPEECH_LANGUAGES = ['cantonese', 'mandarin', 'english'] as const;

export type SpeechLanguage = (typeof SPEECH_LANGUAGES)[number];

export interface Settings {
  readonly voiceOn: boolean;
  readonly speechLang: SpeechLanguage;
  readonly promptStopsBefore: number;
  readonly promptMeters: number;
  readonly imminentMin: number;
  readonly tightMin: number;
  readonly locationAsked: boolean;
  /** Null follows the phone's language. */
  readonly interfaceLanguage: Language | null;
}

export type ThresholdName =
  'promptStopsBefore' | 'promptMeters' | 'imminentMin' | 'tightMin';

export interface ThresholdRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

const THRESHOLD_RANGES = {
  promptStopsBefore: { min: 1, max: 5, step: 1 },
  promptMeters: { min: 100, max: 1_000, step: 50 },
  imminentMin: { min: 1, max: 29, step: 1 },
  tightMin: { min: 2, max: 30, step: 1 },
} as const satisfies Record<ThresholdName, ThresholdRange>;

/** Returns the values that `name` can take while imminent stays below tight. */
export function getThresholdRange(
  settings: Settings,
  name: ThresholdName
): ThresholdRange {
  const range = THRESHOLD_RANGES[name];
  if (name === 'imminentMin') return { ...range, max: settings.tightMin - 1 };
  if (name === 'tightMin') return { ...range, min: settings.imminentMin + 1 };
  return range;
}

const createThresholdSchema = ({ min, max }: ThresholdRange) =>
  number().integer().min(min).max(max).required();

export const settingsSchema: ObjectSchema<Settings> = object({
  voiceOn: boolean().required(),
  speechLang: string().oneOf(SPEECH_LANGUAGES).required(),
  promptStopsBefore: createThresholdSchema(THRESHOLD_RANGES.promptStopsBefore),
  promptMeters: createThresholdSchema(THRESHOLD_RANGES.promptMeters),
  imminentMin: createThresholdSchema(THRESHOLD_RANGES.imminentMin),
  tightMin: createThresholdSchema(THRESHOLD_RANGES.tightMin),
  locationAsked: boolean().required(),
  interfaceLanguage: string().oneOf(LANGUAGES).nullable().defined(),
}).test(
  'threshold-order',
  'imminentMin must be less than tightMin',
  ({ imminentMin, tightMin }) => imminentMin < tightMin
);

function getSpeechLanguageForLocale(localeTag: string): SpeechLanguage {
  const language = getLanguageForLocale(localeTag);
  if (language === 'en') return 'english';
  if (localeTag.startsWith('yue')) return 'cantonese';
  const isMandarin = language === 'zh-Hans' || localeTag.endsWith('TW');
  return isMandarin ? 'mandarin' : 'cantonese';
}

export function createDefaultSettings(localeTag: string): Settings {
  return {
    voiceOn: true,
    speechLang: getSpeechLanguageForLocale(localeTag),
    promptStopsBefore: 2,
    promptMeters: 300,
    imminentMin: 2,
    tightMin: 7,
    locationAsked: false,
    interfaceLanguage: null,
  };
}
