import {
  FIRST_LEG,
  SECOND_LEG,
} from '../../../../../tests/support/ride-network';
import { formatPromptNotification, formatPromptSpeech } from './prompt-text';

const createAnnouncement = (content) => ({
  leg: FIRST_LEG,
  nextBusMinutes: null,
  ...content,
});

const stopCount = createAnnouncement({
  kind: 'stopCount',
  remainingStopCount: 2,
  distanceMeters: null,
  isEstimated: false,
});

const distance = createAnnouncement({
  kind: 'distance',
  distanceMeters: 296,
  remainingStopCount: 1,
});

const transfer = createAnnouncement({
  kind: 'transfer',
  nextLeg: SECOND_LEG,
  nextBusMinutes: 5,
});

it.each([
  ['cantonese', '準備落車。仲有兩個站就到奶路臣街。'],
  ['mandarin', '请准备下车。还有两站到奶路臣街。'],
  ['english', 'Get ready to get off. 2 stops to Nelson Street.'],
] as const)('speaks the stop count in %s', (language, expectedText) => {
  expect(formatPromptSpeech(stopCount, language)).toBe(expectedText);
});

it.each([
  ['cantonese', '仲有300米就要落車。你嘅落車站係奶路臣街。'],
  ['mandarin', '300米后下车。下车站是奶路臣街。'],
  ['english', 'Get off in 300 metres. Your stop is Nelson Street.'],
] as const)('speaks the distance in %s', (language, expectedText) => {
  expect(formatPromptSpeech(distance, language)).toBe(expectedText);
});

it('writes a notification in standard Chinese, not in spoken Cantonese', () => {
  expect(formatPromptNotification(stopCount, 'zh-Hant')).toEqual({
    title: '準備落車',
    body: '還有兩個站到奶路臣街。',
  });
});

it('states the distance and does not say to get off in an advance notice', () => {
  const announcement = { ...stopCount, distanceMeters: 21_000 };

  expect(formatPromptSpeech(announcement, 'english')).toBe(
    '2 stops to go. Nelson Street is still 21 kilometres away.'
  );
});

it('warns of another stop within the prompt distance', () => {
  const announcement = { ...distance, remainingStopCount: 2 };

  expect(formatPromptSpeech(announcement, 'english')).toMatch(
    /There is one more stop before it\.$/
  );
});

it('says to get off here when almost no distance remains', () => {
  const announcement = { ...distance, distanceMeters: 4 };

  expect(formatPromptNotification(announcement, 'en').title).toBe(
    'Get off here'
  );
});

it('gives the walk, the route and the wait at a transfer', () => {
  expect(formatPromptNotification(transfer, 'en').body).toBe(
    'You’ve arrived at Nelson Street. Walk 140 m to Shantung Street for route 104. The next one is in about 5 minutes.'
  );
});

it('gives no walk for a transfer at the same stop', () => {
  const nextLeg = { ...SECOND_LEG, boardStop: FIRST_LEG.alightStop };

  expect(formatPromptSpeech({ ...transfer, nextLeg }, 'cantonese')).toContain(
    '喺同一個站轉搭一零四號'
  );
});

it('names the next route after a passed transfer stop', () => {
  const passed = createAnnouncement({ kind: 'passed', nextLeg: SECOND_LEG });

  expect(formatPromptNotification(passed, 'en')).toEqual({
    title: 'You’ve passed your stop',
    body: 'The bus has gone past Nelson Street. Get off as soon as you can. Then take route 104 from Shantung Street.',
  });
});
