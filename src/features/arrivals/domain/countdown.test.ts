import {
  getAgeMinutes,
  getRemainingSeconds,
  getUpcomingEtas,
  getUrgency,
  isStale,
  splitRemainingSeconds,
} from './countdown';
import type { Eta } from './models';

const toIsoTime = (time: string): string => `2027-01-04T${time}+08:00`;
const toMs = (time: string): number => Date.parse(toIsoTime(time));

it.each([
  ['11:15:20', { minutes: 4, seconds: 40 }],
  ['11:15:00.001', { minutes: 4, seconds: 59 }],
  ['11:20:30', { minutes: 0, seconds: 0 }],
])('counts down to 11:20:00 from %s without rounding up', (now, expected) => {
  const seconds = getRemainingSeconds(toIsoTime('11:20:00'), toMs(now));
  expect(splitRemainingSeconds(seconds)).toEqual(expected);
});

it.each([
  [-30, 'imminent'],
  [120, 'imminent'],
  [121, 'tight'],
  [420, 'tight'],
  [421, 'plenty'],
])('rates %i s as %s', (seconds, urgency) => {
  expect(getUrgency(seconds, { imminentMin: 2, tightMin: 7 })).toBe(urgency);
});

it('drops an arrival once it is more than 1 min in the past', () => {
  const etas = ['10:58:59', '10:59:00'].map(
    (time) => ({ arrivalAt: toIsoTime(time) }) as Eta
  );
  expect(getUpcomingEtas(etas, toMs('11:00:00'))).toEqual([etas[1]]);
});

it.each([
  ['11:02:59', false],
  ['11:03:00', true],
  ['10:59:59', false],
  ['09:00:00', true],
])('rates a fetch of 11:00:00 at %s as stale: %s', (now, expected) => {
  expect(isStale(toIsoTime('11:00:00'), toMs(now))).toBe(expected);
});

it('gives the age in completed minutes', () => {
  expect(getAgeMinutes(toIsoTime('11:00:00'), toMs('11:04:59'))).toBe(4);
});
