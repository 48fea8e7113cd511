import { createTestBand } from '../../../../tests/support/create-test-catalog';
import type { HeadwayBand } from './models';
import { getSchedule } from './schedule';

function createSchedule(...bands: Partial<HeadwayBand>[]) {
  return getSchedule({ getTimetable: () => bands.map(createTestBand) }, [
    'kmb-1-out-1',
  ]);
}

describe('getSchedule', () => {
  it('groups the days that share a timetable, Monday first', () => {
    const schedule = createSchedule(
      { weekdays: [0], headwayMinutes: 20 },
      { weekdays: [1, 2, 3, 4, 5] },
      { weekdays: [6] }
    );

    expect(schedule.map(({ weekdays }) => weekdays)).toEqual([
      [1, 2, 3, 4, 5, 6],
      [0],
    ]);
  });

  it('omits the days without service', () => {
    expect(createSchedule({ weekdays: [6] })).toMatchObject([
      { weekdays: [6] },
    ]);
  });

  it('joins adjacent bands with one headway', () => {
    const [day] = createSchedule({ endMinute: 600 }, { startMinute: 600 });

    expect(day?.bands).toMatchObject([{ startMinute: 360, endMinute: 1380 }]);
  });

  it('counts a trip listed at 0:20 as the last bus', () => {
    const [day] = createSchedule(
      { startMinute: 20, endMinute: 20, headwayMinutes: null },
      {}
    );

    expect(day).toMatchObject({ firstMinute: 360, lastMinute: 1460 });
  });

  it('starts a night route in the evening', () => {
    const [day] = createSchedule(
      { startMinute: 0, endMinute: 300 },
      { startMinute: 1410, endMinute: 1440 }
    );

    expect(day).toMatchObject({ firstMinute: 1410, lastMinute: 1740 });
  });

  it('starts a peak-only route in the morning', () => {
    const [day] = createSchedule(
      { startMinute: 360, endMinute: 400 },
      { startMinute: 1200, endMinute: 1230 }
    );

    expect(day).toMatchObject({ firstMinute: 360, lastMinute: 1230 });
  });
});
