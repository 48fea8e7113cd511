import {
  formatClockTime,
  getHongKongDate,
  getHongKongWeekday,
} from './hong-kong-time';

const FRIDAY_NIGHT_IN_LONDON_MS = Date.parse('2027-01-15T23:11:59Z');

it('formats the clock time in Hong Kong without rounding up', () => {
  expect(formatClockTime(FRIDAY_NIGHT_IN_LONDON_MS)).toBe('7:11');
});

it('returns the date in Hong Kong', () => {
  expect(getHongKongDate(FRIDAY_NIGHT_IN_LONDON_MS)).toBe('2027-01-16');
});

it('returns the weekday in Hong Kong', () => {
  expect(getHongKongWeekday(FRIDAY_NIGHT_IN_LONDON_MS)).toBe(6);
});
