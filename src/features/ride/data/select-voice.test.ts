import { selectVoice } from './select-voice';

const createVoice = (language: string, identifier = language) => ({
  identifier,
  language,
  name: identifier,
  quality: 'Default',
});

const selectTag = (tags: string[], language) =>
  selectVoice(
    tags.map((tag) => createVoice(tag)),
    language
  )?.language;

it.each(['yue-HK', 'zh-HK'])('accepts %s for Cantonese', (tag) => {
  expect(selectTag(['zh-CN', 'zh-TW', tag], 'cantonese')).toBe(tag);
});

it('takes no Mandarin voice for Cantonese', () => {
  expect(selectTag(['zh-CN', 'zh-TW', 'zh'], 'cantonese')).toBeUndefined();
});

it('takes no Cantonese voice for Mandarin', () => {
  expect(selectTag(['zh-HK', 'yue-HK'], 'mandarin')).toBeUndefined();
});

it('prefers mainland Mandarin', () => {
  expect(selectTag(['zh-TW', 'zh-CN'], 'mandarin')).toBe('zh-CN');
});

it('falls back to any English voice', () => {
  expect(selectTag(['de-DE', 'en-IN'], 'english')).toBe('en-IN');
});

it('prefers a voice that works offline', () => {
  const voices = [
    createVoice('yue-HK', 'yue-hk-x-jar-network'),
    createVoice('yue-HK', 'yue-hk-x-jar-local'),
  ];

  expect(selectVoice(voices, 'cantonese')).toBe(voices[1]);
});
