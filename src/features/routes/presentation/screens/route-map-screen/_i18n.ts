import { defineMessages } from '@/core/i18n/define-messages';

export const routeMapMessages = defineMessages({
  en: {
    showWholeRoute: 'Show the whole route',
    previousStop: 'Previous stop',
    nextStop: 'Next stop',
    stopPosition: (position: number, count: number) =>
      `Stop ${position} of ${count}`,
    approximateBuses: 'Bus positions are estimated from arrival times.',
    approximateLine: 'The line joins the stops and may not follow the roads.',
  },
  'zh-Hant': {
    showWholeRoute: '顯示整條路線',
    previousStop: '上一站',
    nextStop: '下一站',
    stopPosition: (position, count) => `第 ${position} 站，共 ${count} 站`,
    approximateBuses: '車輛位置按到站時間估算。',
    approximateLine: '路線以直線連接各站，未必與實際道路相同。',
  },
  'zh-Hans': {
    showWholeRoute: '显示整条路线',
    previousStop: '上一站',
    nextStop: '下一站',
    stopPosition: (position, count) => `第 ${position} 站，共 ${count} 站`,
    approximateBuses: '车辆位置根据到站时间估算。',
    approximateLine: '路线以直线连接各站，可能与实际道路不同。',
  },
});
