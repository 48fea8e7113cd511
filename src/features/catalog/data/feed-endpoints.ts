/** The base URL of each service that the app contacts, without a final slash. */
export interface FeedEndpoints {
  readonly kmb: string;
  readonly citybus: string;
  readonly citybusBatch: string;
  readonly minibus: string;
  readonly mtrBusSchedule: string;
  readonly mtrBusCatalog: string;
}

export const OPEN_DATA_ENDPOINTS: FeedEndpoints = {
  kmb: 'https://data.etabus.gov.hk/v1/transport/kmb',
  citybus: 'https://rt.data.gov.hk/v2/transport/citybus',
  citybusBatch: 'https://rt.data.gov.hk/v1/transport/batch',
  minibus: 'https://data.etagmb.gov.hk',
  mtrBusSchedule: 'https://rt.data.gov.hk/v1/transport/mtr/bus',
  mtrBusCatalog: 'https://opendata.mtr.com.hk/data',
};
