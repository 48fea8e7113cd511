import { mapMinibusHeadways } from './minibus-headways';

function mapRow(overrides: object) {
  const [band] = mapMinibusHeadways([
    {
      weekdays: [true, false, false, false, false, false, true],
      start_time: '06:30:00',
      end_time: '08:30:00',
      frequency: 7,
      frequency_upper: null,
      ...overrides,
    },
  ]);
  return band;
}

it('renumbers the weekdays from Sunday', () => {
  expect(mapRow({}).weekdays).toEqual([0, 1]);
});

it('keeps both ends of a headway range', () => {
  expect(mapRow({ frequency_upper: 10 })).toMatchObject({
    headwayMinutes: 7,
    maxHeadwayMinutes: 10,
  });
});

it('continues a period past midnight', () => {
  expect(mapRow({ end_time: '00:30:00' }).endMinute).toBe(1_470);
});

it.each([null, '06:30:00'])(
  'reads the end time %s as a single departure',
  (endTime) => {
    expect(mapRow({ end_time: endTime, frequency: 1 })).toMatchObject({
      startMinute: 390,
      endMinute: 390,
      headwayMinutes: null,
    });
  }
);

it.each([null, 0])('reads the frequency %s as unpublished', (frequency) => {
  expect(mapRow({ frequency }).headwayMinutes).toBeNull();
});

it('omits a row with an invalid time', () => {
  expect(mapRow({ start_time: 'noon' })).toBeUndefined();
});
