import { defineMessages } from '@/core/i18n/define-messages';

export const serviceMessages = defineMessages({
  en: { regular: 'Regular', special: 'Special', circular: 'Circular' },
  'zh-Hant': { regular: '正常班次', special: '特別班次', circular: '循環線' },
  'zh-Hans': { regular: '正常班次', special: '特别班次', circular: '循环线' },
});

export const searchMessages = defineMessages({
  en: {
    routeNumber: 'Route number',
    clearQuery: 'Clear route number',
    clear: 'Clear',
    deleteCharacter: 'Delete last character',
    hideKeypad: 'Hide keypad',
    showKeypad: 'Show keypad',
    recent: 'Recent routes',
    startTitle: 'Which route?',
    startMessage: 'Type its number, such as 1A or N21.',
    noMatchTitle: 'No route matches',
    noMatchMessage: 'Check the number on the front of the bus or on the stop.',
    invalidCharacters: 'A route number has only letters and digits, like 1A.',
    tooLong: 'That is too long for a route number.',
    fromOrigin: (origin: string) => `from ${origin}`,
  },
  'zh-Hant': {
    routeNumber: '路線號碼',
    clearQuery: '清除路線號碼',
    clear: '清除',
    deleteCharacter: '刪除最後一個字',
    hideKeypad: '收起鍵盤',
    showKeypad: '顯示鍵盤',
    recent: '最近查看',
    startTitle: '想搭哪條線？',
    startMessage: '輸入路線號碼，例如 1A 或 N21。',
    noMatchTitle: '找不到相符路線',
    noMatchMessage: '請核對車頭或站牌上的路線號碼。',
    invalidCharacters: '路線號碼只有英文字母及數字，例如 1A。',
    tooLong: '路線號碼沒有這麼長。',
    fromOrigin: (origin) => `由${origin}開出`,
  },
  'zh-Hans': {
    routeNumber: '路线编号',
    clearQuery: '清除路线编号',
    clear: '清除',
    deleteCharacter: '删除最后一个字符',
    hideKeypad: '收起键盘',
    showKeypad: '显示键盘',
    recent: '最近查看',
    startTitle: '想坐哪条线？',
    startMessage: '输入路线编号，例如 1A 或 N21。',
    noMatchTitle: '没有匹配的路线',
    noMatchMessage: '请核对车头或站牌上的路线编号。',
    invalidCharacters: '路线编号只有英文字母和数字，例如 1A。',
    tooLong: '路线编号没有这么长。',
    fromOrigin: (origin) => `从${origin}发车`,
  },
});

export const routeDetailMessages = defineMessages({
  en: {
    route: 'Route',
    schedule: 'Schedule',
    map: 'Route map',
    direction: 'Direction',
    services: 'Services on this route',
    stopNumber: (position: number) => `Stop ${position}`,
    lastStop: 'Last stop',
    busPosition: 'Bus is about here',
    stopsAway: (count: number) =>
      `≈ ${count} ${count === 1 ? 'stop' : 'stops'} away`,
    headway: (minutes: number, maxMinutes: number | null) =>
      maxMinutes === null
        ? `about every ${minutes} min`
        : `every ${minutes}–${maxMinutes} min`,
    addToJourney: 'Add to journey',
    alert: 'Alert',
    notFoundTitle: 'This route isn’t available',
    notFoundMessage: 'It may have been withdrawn or given a new number.',
    searchRoute: 'Search a route',
  },
  'zh-Hant': {
    route: '路線',
    schedule: '班次',
    map: '路線地圖',
    direction: '方向',
    services: '此路線的班次',
    stopNumber: (position) => `第 ${position} 站`,
    lastStop: '總站',
    busPosition: '車輛大約在這裏',
    stopsAway: (count) => `≈ 尚有 ${count} 個站`,
    headway: (minutes, maxMinutes) =>
      maxMinutes === null
        ? `約 ${minutes} 分鐘一班`
        : `${minutes}–${maxMinutes} 分鐘一班`,
    addToJourney: '加入行程',
    alert: '落車提示',
    notFoundTitle: '找不到此路線',
    notFoundMessage: '路線可能已取消或更改號碼。',
    searchRoute: '搜尋路線',
  },
  'zh-Hans': {
    route: '路线',
    schedule: '时刻表',
    map: '路线地图',
    direction: '方向',
    services: '此路线的班次',
    stopNumber: (position) => `第 ${position} 站`,
    lastStop: '终点站',
    busPosition: '车辆大约在这里',
    stopsAway: (count) => `≈ 还有 ${count} 站`,
    headway: (minutes, maxMinutes) =>
      maxMinutes === null
        ? `约 ${minutes} 分钟一班`
        : `${minutes}–${maxMinutes} 分钟一班`,
    addToJourney: '加入行程',
    alert: '下车提醒',
    notFoundTitle: '找不到此路线',
    notFoundMessage: '路线可能已取消或更改编号。',
    searchRoute: '搜索路线',
  },
});

export const scheduleMessages = defineMessages({
  en: {
    departuresFrom: (origin: string) => `Departures from ${origin}`,
    noTimetable:
      'No timetable is published for this route. Live times still appear when it runs.',
    daily: 'Every day',
    dayRange: (first: string, last: string) => `${first} to ${last}`,
    withHolidays: (days: string) => `${days} and public holidays`,
    firstBus: 'First bus',
    lastBus: 'Last bus',
    oneDeparture: 'one departure',
    irregular: 'irregular',
  },
  'zh-Hant': {
    departuresFrom: (origin) => `由${origin}開出的時間`,
    noTimetable: '此路線沒有公布班次，行駛期間仍會顯示實時到站時間。',
    daily: '每日',
    dayRange: (first, last) => `${first}至${last}`,
    withHolidays: (days) => `${days}及公眾假期`,
    firstBus: '頭班車',
    lastBus: '尾班車',
    oneDeparture: '一班',
    irregular: '不定時開出',
  },
  'zh-Hans': {
    departuresFrom: (origin) => `从${origin}发车的时间`,
    noTimetable: '此路线没有公布时刻表，运营期间仍会显示实时到站时间。',
    daily: '每天',
    dayRange: (first, last) => `${first}至${last}`,
    withHolidays: (days) => `${days}及公众假期`,
    firstBus: '首班车',
    lastBus: '末班车',
    oneDeparture: '一班',
    irregular: '不定时发车',
  },
});
