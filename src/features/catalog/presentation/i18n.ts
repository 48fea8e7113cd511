import { defineMessages } from '@/core/i18n/define-messages';

export const catalogMessages = defineMessages({
  en: {
    operators: {
      kmb: 'KMB',
      lwb: 'LWB',
      ctb: 'Citybus',
      mtrbus: 'MTR Bus',
      gmb: 'Minibus',
    },
    regions: { HKI: 'Hong Kong Island', KLN: 'Kowloon', NT: 'New Territories' },
    listSeparator: ', ',
    unknownStop: 'Unnamed stop',
    toDestination: (destination: string) => `To ${destination}`,
    circularDestination: (destination: string) => `${destination} (Circular)`,
    describeRoute: (operators: string, number: string, destination: string) =>
      `${operators} ${number} to ${destination}`,
    downloading: 'Downloading routes…',
    incomplete: 'Some routes are missing',
    missingOperators: (operators: string) =>
      `Not on this phone yet: ${operators}.`,
  },
  'zh-Hant': {
    operators: {
      kmb: '九巴',
      lwb: '龍運',
      ctb: '城巴',
      mtrbus: '港鐵巴士',
      gmb: '小巴',
    },
    regions: { HKI: '港島', KLN: '九龍', NT: '新界' },
    listSeparator: '、',
    unknownStop: '未命名車站',
    toDestination: (destination) => `往${destination}`,
    circularDestination: (destination) => `${destination}（循環線）`,
    describeRoute: (operators, number, destination) =>
      `${operators} ${number}，往${destination}`,
    downloading: '正在下載路線…',
    incomplete: '部分路線未有資料',
    missingOperators: (operators) => `手機內暫時未有${operators}的路線。`,
  },
  'zh-Hans': {
    operators: {
      kmb: '九巴',
      lwb: '龙运',
      ctb: '城巴',
      mtrbus: '港铁巴士',
      gmb: '小巴',
    },
    regions: { HKI: '港岛', KLN: '九龙', NT: '新界' },
    listSeparator: '、',
    unknownStop: '未命名车站',
    toDestination: (destination) => `往${destination}`,
    circularDestination: (destination) => `${destination}（循环线）`,
    describeRoute: (operators, number, destination) =>
      `${operators} ${number}，开往${destination}`,
    downloading: '正在下载路线…',
    incomplete: '部分路线暂无数据',
    missingOperators: (operators) => `手机中暂时没有${operators}的路线。`,
  },
});
