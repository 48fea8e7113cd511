import { defineMessages } from '@/core/i18n/define-messages';

export const shellMessages = defineMessages({
  en: {
    tabs: { home: 'Home', nearby: 'Nearby', search: 'Search', map: 'Map' },
    notFoundTitle: 'This page doesn’t exist',
    notFoundMessage: 'The link may be old or incomplete.',
    goHome: 'Go to Home',
    errorTitle: 'Something went wrong',
    errorMessage: 'Your journeys and settings are safe.',
  },
  'zh-Hant': {
    tabs: { home: '主頁', nearby: '附近', search: '搜尋', map: '地圖' },
    notFoundTitle: '找不到此頁面',
    notFoundMessage: '連結可能已失效或不完整。',
    goHome: '返回主頁',
    errorTitle: '發生問題',
    errorMessage: '你的行程及設定不受影響。',
  },
  'zh-Hans': {
    tabs: { home: '首页', nearby: '附近', search: '搜索', map: '地图' },
    notFoundTitle: '找不到此页面',
    notFoundMessage: '链接可能已失效或不完整。',
    goHome: '返回首页',
    errorTitle: '出了点问题',
    errorMessage: '你的行程和设置不受影响。',
  },
});
