/** Valid rows in each feed's format, for the routes of `ARRIVALS_NETWORK`. */

export const toFeedTime = (time: string): string => `2027-01-04T${time}+08:00`;

export const createKmbRow = (overrides: object = {}) => ({
  route: '1A',
  dir: 'O',
  service_type: 1,
  seq: 3,
  eta: toFeedTime('11:05:00'),
  rmk_en: '',
  rmk_tc: '',
  rmk_sc: '',
  ...overrides,
});

export const createCitybusRow = (overrides: object = {}) => ({
  route: '5B',
  dir: 'O',
  seq: 3,
  eta: toFeedTime('11:05:00'),
  ...overrides,
});

export const createMinibusEta = (overrides: object = {}) => ({
  diff: 99,
  timestamp: toFeedTime('11:05:00.250'),
  remarks_en: null,
  remarks_tc: null,
  remarks_sc: null,
  ...overrides,
});

export const createMinibusStatus = (overrides: object = {}) => ({
  route_id: 2001,
  route_seq: 1,
  stop_seq: 3,
  enabled: true,
  eta: [createMinibusEta()],
  ...overrides,
});

export const createMtrBus = (overrides: object = {}) => ({
  arrivalTimeInSecond: '300',
  departureTimeInSecond: '320',
  isScheduled: '0',
  isDelayed: '0',
  busRemark: null,
  ...overrides,
});

export const createMtrStop = (overrides: object = {}) => ({
  busStopId: 'K52-nC',
  isSuspended: '0',
  busStopRemark: null,
  bus: [createMtrBus()],
  ...overrides,
});
