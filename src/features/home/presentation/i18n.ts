import { defineMessages } from '@/core/i18n/define-messages';

export const onboardingMessages = defineMessages({
  en: {
    title: 'See the buses around\u00A0you',
    subtitle: 'Allow location to get the most out of Yau Lok.',
    nearby: {
      title: 'Find nearby stops',
      detail: 'With live times for buses and green minibuses.',
    },
    prompts: {
      title: 'Know when to get off',
      detail: 'By voice and vibration, even with the screen locked.',
    },
    privacy: {
      title: 'Keep it on your phone',
      detail: 'No account and no tracking.',
    },
    allow: 'Allow',
    notNow: 'Not now',
  },
  'zh-Hant': {
    title: '附近巴士，一目了然',
    subtitle: '允許使用位置，即可使用「有落」的全部功能。',
    nearby: {
      title: '尋找附近車站',
      detail: '巴士及專線小巴的實時到站時間。',
    },
    prompts: {
      title: '到站前提你落車',
      detail: '以語音及震動提示，鎖上螢幕也不會錯過。',
    },
    privacy: {
      title: '資料只留在你的手機',
      detail: '毋須帳戶，絕不追蹤。',
    },
    allow: '允許',
    notNow: '暫時不要',
  },
  'zh-Hans': {
    title: '附近巴士，一目了然',
    subtitle: '允许使用位置，即可使用“有落”的全部功能。',
    nearby: {
      title: '查找附近车站',
      detail: '巴士和专线小巴的实时到站时间。',
    },
    prompts: {
      title: '到站前提醒下车',
      detail: '语音加振动提醒，锁屏也不会错过。',
    },
    privacy: {
      title: '数据只留在你的手机',
      detail: '无需账号，绝不追踪。',
    },
    allow: '允许',
    notNow: '暂不',
  },
});

export const homeMessages = defineMessages({
  en: {
    newJourney: 'New journey',
    settings: 'Settings',
    emptyTitle: 'Save your daily trip',
    emptyMessage: 'Its next buses will be here each time you open the app.',
    searchRoute: 'Search a route',
    findNearby: 'Find nearby',
  },
  'zh-Hant': {
    newJourney: '新增行程',
    settings: '設定',
    emptyTitle: '儲存你的日常行程',
    emptyMessage: '每次打開程式，即可在這裏看到下一班車。',
    searchRoute: '搜尋路線',
    findNearby: '查看附近車站',
  },
  'zh-Hans': {
    newJourney: '新建行程',
    settings: '设置',
    emptyTitle: '保存你的日常行程',
    emptyMessage: '每次打开应用，就能在这里看到下一班车。',
    searchRoute: '搜索路线',
    findNearby: '查看附近车站',
  },
});
