import { createDefaultSettings, settingsSchema } from './settings';

it.each([
  ['zh-Hant-HK', 'cantonese'],
  ['zh-HK', 'cantonese'],
  ['yue-Hans-CN', 'cantonese'],
  ['zh-Hant-TW', 'mandarin'],
  ['zh-Hans-HK', 'mandarin'],
  ['zh-CN', 'mandarin'],
  ['en-HK', 'english'],
  ['ja-JP', 'english'],
])('defaults the speech language for %s to %s', (localeTag, expected) => {
  expect(createDefaultSettings(localeTag).speechLang).toBe(expected);
});

it.each([
  { imminentMin: 7, tightMin: 7 },
  { promptStopsBefore: 6 },
  { promptMeters: 50 },
])('rejects %j', (changes) => {
  const settings = { ...createDefaultSettings('en'), ...changes };
  expect(settingsSchema.isValidSync(settings)).toBe(false);
});
