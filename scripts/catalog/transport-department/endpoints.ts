/** The government services that only the catalog build contacts. */
export interface TransportDepartmentEndpoints {
  /** The URL of the headway GTFS archive. */
  readonly gtfs: string;
  /** The base URL of the CSDI Portal's ArcGIS services. */
  readonly csdi: string;
  /** The URL of the 1823 public holiday calendar. */
  readonly holidays: string;
}

export const TRANSPORT_DEPARTMENT_ENDPOINTS: TransportDepartmentEndpoints = {
  gtfs: 'https://static.data.gov.hk/td/pt-headway-tc/gtfs.zip',
  csdi: 'https://portal.csdi.gov.hk/server/rest/services/common',
  holidays: 'https://www.1823.gov.hk/common/ical/en.json',
};

export const CSDI_DATASET_IDS = {
  bus: 'td_rcd_1638844988873_41214',
  minibus: 'td_rcd_1697082463580_57453',
} as const;
