import { defineMessages } from '@/core/i18n/define-messages';

export const arrivalsMessages = defineMessages({
  en: {
    arriving: 'Arriving',
    minuteUnit: 'm ',
    secondUnit: 's',
    spokenMinutes: (minutes: number) =>
      minutes === 0
        ? 'in under a minute'
        : `in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`,
    urgency: {
      imminent: 'arriving soon',
      tight: 'tight',
      plenty: 'plenty of time',
    },
    scheduled: 'scheduled time',
    outOfDate: 'may be out of date',
    lastUpdated: (minutes: number) => `Last updated ${minutes} min ago`,
    noDepartures: 'No scheduled departures',
    nextStart: (day: string, time: string) => `Starts ${day} at ${time}`,
    today: 'today',
    tomorrow: 'tomorrow',
    outageTitle: 'Can’t get live times right now',
    offline: 'No times while offline',
    unavailable: (operators: string) => `${operators} times unavailable`,
    laterBuses: (minutes: readonly number[]) =>
      `then ${minutes.join(' and ')} min`,
  },
  'zh-Hant': {
    arriving: '即將到站',
    minuteUnit: '分',
    secondUnit: '秒',
    spokenMinutes: (minutes) =>
      minutes === 0 ? '一分鐘內到站' : `${minutes} 分鐘後到站`,
    urgency: { imminent: '快將到站', tight: '時間緊迫', plenty: '時間充裕' },
    scheduled: '原定班次',
    outOfDate: '資料可能已過時',
    lastUpdated: (minutes) => `最後更新於 ${minutes} 分鐘前`,
    noDepartures: '暫時沒有班次',
    nextStart: (day, time) => `${day} ${time} 開出`,
    today: '今日',
    tomorrow: '明日',
    outageTitle: '暫時無法更新到站時間',
    offline: '離線時無法取得到站時間',
    unavailable: (operators) => `暫時無法取得${operators}到站時間`,
    laterBuses: (minutes) => `其後 ${minutes.join('、')} 分鐘`,
  },
  'zh-Hans': {
    arriving: '即将到站',
    minuteUnit: '分',
    secondUnit: '秒',
    spokenMinutes: (minutes) =>
      minutes === 0 ? '一分钟内到站' : `${minutes} 分钟后到站`,
    urgency: { imminent: '马上到站', tight: '时间紧张', plenty: '时间充裕' },
    scheduled: '计划班次',
    outOfDate: '数据可能已过时',
    lastUpdated: (minutes) => `最后更新于 ${minutes} 分钟前`,
    noDepartures: '暂无班次',
    nextStart: (day, time) => `${day} ${time} 发车`,
    today: '今天',
    tomorrow: '明天',
    outageTitle: '暂时无法更新到站时间',
    offline: '离线时无法获取到站时间',
    unavailable: (operators) => `暂时无法获取${operators}到站时间`,
    laterBuses: (minutes) => `之后 ${minutes.join('、')} 分钟`,
  },
});
