import { defineMessages } from './define-messages';

function createDistanceFormatter(
  meterUnit: string,
  kilometerUnit: string
): (meters: number) => string {
  return (meters) => {
    const roundedMeters = Math.round(meters / 10) * 10;
    return roundedMeters < 1_000
      ? `${roundedMeters} ${meterUnit}`
      : `${Number((meters / 1_000).toFixed(1))} ${kilometerUnit}`;
  };
}

export const commonMessages = defineMessages({
  en: {
    appName: 'Yau Lok',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    done: 'Done',
    loading: 'Loading',
    offline: 'You’re offline',
    openSettings: 'Open settings',
    retry: 'Try again',
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    distance: createDistanceFormatter('m', 'km'),
    minutes: (count: number) => `${count} min`,
    stops: (count: number) => (count === 1 ? '1 stop' : `${count} stops`),
  },
  'zh-Hant': {
    appName: '有落',
    back: '返回',
    cancel: '取消',
    close: '關閉',
    done: '完成',
    loading: '載入中',
    offline: '沒有網絡連線',
    openSettings: '開啟設定',
    retry: '再試一次',
    weekdays: [
      '星期日',
      '星期一',
      '星期二',
      '星期三',
      '星期四',
      '星期五',
      '星期六',
    ],
    distance: createDistanceFormatter('米', '公里'),
    minutes: (count) => `${count} 分鐘`,
    stops: (count) => `${count} 個站`,
  },
  'zh-Hans': {
    appName: '有落',
    back: '返回',
    cancel: '取消',
    close: '关闭',
    done: '完成',
    loading: '加载中',
    offline: '没有网络连接',
    openSettings: '打开设置',
    retry: '重试',
    weekdays: ['周日', '周一', '周二', '周三', '周四', '周五', '周六'],
    distance: createDistanceFormatter('米', '公里'),
    minutes: (count) => `${count} 分钟`,
    stops: (count) => `${count} 站`,
  },
});
