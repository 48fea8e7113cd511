import type { Messages } from '@/core/i18n/define-messages';

/**
 * The sentences of a prompt. Headlines have no final punctuation. A prompt
 * names the stop or the distance, never "the next stop": it can come just as
 * the bus pulls in to the stop before.
 */
export interface Phrasebook {
  readonly joinSentences: (sentences: readonly string[]) => string;
  readonly getReady: string;
  readonly stopsToGo: (count: number) => string;
  readonly getOffIn: (distance: string) => string;
  readonly getOffHere: string;
  readonly changeHere: string;
  readonly checkPosition: string;
  readonly passedStop: string;
  readonly rideExpired: string;
  readonly stopsTo: (count: number, stop: string) => string;
  readonly estimatedStopsTo: (count: number, stop: string) => string;
  readonly stillAway: (distance: string, stop: string) => string;
  readonly yourStopIs: (stop: string) => string;
  readonly stopsBefore: (count: number) => string;
  readonly shouldBeNear: (stop: string) => string;
  readonly arrivedAt: (stop: string) => string;
  readonly wentPast: (stop: string) => string;
  readonly getOffSoon: string;
  readonly takeRouteHere: (route: string) => string;
  readonly walkToRoute: (
    distance: string,
    stop: string,
    route: string
  ) => string;
  readonly takeRouteFrom: (stop: string, route: string) => string;
  readonly nextBusIn: (minutes: number) => string;
  readonly expiryReason: string;
}

const formatEnglishCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Before a measure word, 2 is 兩, which some voices would read as 二. */
const formatTraditionalCount = (count: number): string =>
  count === 2 ? '兩' : ` ${count} `;

const formatSimplifiedCount = (count: number): string =>
  count === 2 ? '两' : ` ${count} `;

const joinChineseSentences = (sentences: readonly string[]): string =>
  sentences.map((sentence) => `${sentence}。`).join('');

const english: Phrasebook = {
  joinSentences: (sentences) =>
    sentences.map((sentence) => `${sentence}.`).join(' '),
  getReady: 'Get ready to get off',
  stopsToGo: (count) => `${formatEnglishCount(count, 'stop')} to go`,
  getOffIn: (distance) => `Get off in ${distance}`,
  getOffHere: 'Get off here',
  changeHere: 'Get off here to change',
  checkPosition: 'Check where you are',
  passedStop: 'You’ve passed your stop',
  rideExpired: 'Your ride has ended',
  stopsTo: (count, stop) => `${formatEnglishCount(count, 'stop')} to ${stop}`,
  estimatedStopsTo: (count, stop) =>
    `About ${formatEnglishCount(count, 'stop')} to ${stop}`,
  stillAway: (distance, stop) => `${stop} is still ${distance} away`,
  yourStopIs: (stop) => `Your stop is ${stop}`,
  stopsBefore: (count) =>
    count === 1
      ? 'There is one more stop before it'
      : `There are ${count} more stops before it`,
  shouldBeNear: (stop) => `There’s no signal, but you should be near ${stop}`,
  arrivedAt: (stop) => `You’ve arrived at ${stop}`,
  wentPast: (stop) => `The bus has gone past ${stop}`,
  getOffSoon: 'Get off as soon as you can',
  takeRouteHere: (route) => `Take route ${route} from the same stop`,
  walkToRoute: (distance, stop, route) =>
    `Walk ${distance} to ${stop} for route ${route}`,
  takeRouteFrom: (stop, route) => `Then take route ${route} from ${stop}`,
  nextBusIn: (minutes) =>
    `The next one is in about ${formatEnglishCount(minutes, 'minute')}`,
  expiryReason:
    'It ran for 3 hours, so prompts and location updates have stopped',
};

const traditionalChinese: Phrasebook = {
  joinSentences: joinChineseSentences,
  getReady: '準備落車',
  stopsToGo: (count) => `還有${formatTraditionalCount(count)}個站`,
  getOffIn: (distance) => `${distance}後落車`,
  getOffHere: '請在此站落車',
  changeHere: '請在此站落車轉乘',
  checkPosition: '請留意位置',
  passedStop: '已經過站',
  rideExpired: '行程已自動結束',
  stopsTo: (count, stop) => `還有${formatTraditionalCount(count)}個站到${stop}`,
  estimatedStopsTo: (count, stop) =>
    `估計還有${formatTraditionalCount(count)}個站到${stop}`,
  stillAway: (distance, stop) => `距離${stop}還有 ${distance}`,
  yourStopIs: (stop) => `落車站是${stop}`,
  stopsBefore: (count) => `之前還有${formatTraditionalCount(count)}個站`,
  shouldBeNear: (stop) => `收不到定位訊號，估計即將到達${stop}`,
  arrivedAt: (stop) => `已到達${stop}`,
  wentPast: (stop) => `已駛過${stop}`,
  getOffSoon: '請盡快落車',
  takeRouteHere: (route) => `在同一車站轉乘 ${route}`,
  walkToRoute: (distance, stop, route) =>
    `步行 ${distance}到${stop}，轉乘 ${route}`,
  takeRouteFrom: (stop, route) => `然後到${stop}轉乘 ${route}`,
  nextBusIn: (minutes) => `下一班約${formatTraditionalCount(minutes)}分鐘後到`,
  expiryReason: '行程已超過 3 小時，落車提示及定位已停止',
};

const simplifiedChinese: Phrasebook = {
  joinSentences: joinChineseSentences,
  getReady: '请准备下车',
  stopsToGo: (count) => `还有${formatSimplifiedCount(count)}站`,
  getOffIn: (distance) => `${distance}后下车`,
  getOffHere: '请在本站下车',
  changeHere: '请在本站下车换乘',
  checkPosition: '请留意位置',
  passedStop: '已经坐过站了',
  rideExpired: '行程已自动结束',
  stopsTo: (count, stop) => `还有${formatSimplifiedCount(count)}站到${stop}`,
  estimatedStopsTo: (count, stop) =>
    `估计还有${formatSimplifiedCount(count)}站到${stop}`,
  stillAway: (distance, stop) => `距离${stop}还有 ${distance}`,
  yourStopIs: (stop) => `下车站是${stop}`,
  stopsBefore: (count) => `之前还有${formatSimplifiedCount(count)}站`,
  shouldBeNear: (stop) => `没有定位信号，估计即将到达${stop}`,
  arrivedAt: (stop) => `${stop}到了`,
  wentPast: (stop) => `车辆已驶过${stop}`,
  getOffSoon: '请尽快下车',
  takeRouteHere: (route) => `在本站换乘 ${route} 路`,
  walkToRoute: (distance, stop, route) =>
    `步行 ${distance}到${stop}，换乘 ${route} 路`,
  takeRouteFrom: (stop, route) => `然后到${stop}换乘 ${route} 路`,
  nextBusIn: (minutes) =>
    `下一班大约${formatSimplifiedCount(minutes)}分钟后到站`,
  expiryReason: '行程已超过 3 小时，下车提醒和定位已停止',
};

/** For notifications and the screen. English and Mandarin are spoken as written. */
export const WRITTEN_PHRASEBOOKS: Messages<Phrasebook> = {
  en: english,
  'zh-Hant': traditionalChinese,
  'zh-Hans': simplifiedChinese,
};

/** Spoken Cantonese has its own words and grammar. */
export const CANTONESE_PHRASEBOOK: Phrasebook = {
  ...traditionalChinese,
  stopsToGo: (count) => `仲有${formatTraditionalCount(count)}個站`,
  getOffIn: (distance) => `仲有${distance}就要落車`,
  getOffHere: '請喺呢個站落車',
  changeHere: '請喺呢個站落車轉車',
  checkPosition: '請留意而家嘅位置',
  passedStop: '過咗站喇',
  stopsTo: (count, stop) =>
    `仲有${formatTraditionalCount(count)}個站就到${stop}`,
  estimatedStopsTo: (count, stop) =>
    `估計仲有${formatTraditionalCount(count)}個站就到${stop}`,
  stillAway: (distance, stop) => `距離${stop}仲有${distance}`,
  yourStopIs: (stop) => `你嘅落車站係${stop}`,
  stopsBefore: (count) => `之前仲有${formatTraditionalCount(count)}個站`,
  shouldBeNear: (stop) => `收唔到定位訊號，估計就快到${stop}`,
  arrivedAt: (stop) => `已經到咗${stop}`,
  wentPast: (stop) => `架車已經過咗${stop}`,
  takeRouteHere: (route) => `喺同一個站轉搭${route}號`,
  walkToRoute: (distance, stop, route) =>
    `行${distance}去${stop}，轉搭${route}號`,
  takeRouteFrom: (stop, route) => `再去${stop}轉搭${route}號`,
  nextBusIn: (minutes) =>
    `下一班車大約${formatTraditionalCount(minutes)}分鐘後到`,
};
