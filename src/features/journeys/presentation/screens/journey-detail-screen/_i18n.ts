import { defineMessages } from '@/core/i18n/define-messages';

export const detailMessages = defineMessages({
  en: {
    edit: 'Edit journey',
    delete: 'Delete journey',
    duplicate: 'Duplicate',
    reverse: 'Reverse',
    deleteTitle: (name: string) => `Delete “${name}”?`,
    deleteMessage: 'This can’t be undone.',
    confirmDelete: 'Delete',
    noReturnTitle: 'No way back on these routes',
    noReturnMessage: (routeNumber: string) =>
      `Route ${routeNumber} has no return trip between these stops. Create a new journey to choose other buses.`,
    createJourney: 'New journey',
    spare: (minutes: number) =>
      minutes === 0 ? 'no time to spare' : `${minutes} min to spare`,
    approximateTime: (time: string) => `about ${time}`,
  },
  'zh-Hant': {
    edit: '編輯行程',
    delete: '刪除行程',
    duplicate: '複製',
    reverse: '建立回程',
    deleteTitle: (name) => `刪除「${name}」？`,
    deleteMessage: '刪除後無法復原。',
    confirmDelete: '刪除',
    noReturnTitle: '這些路線沒有回程',
    noReturnMessage: (routeNumber) =>
      `${routeNumber} 在這兩個車站之間沒有回程班次。請新增行程，選擇其他路線。`,
    createJourney: '新增行程',
    spare: (minutes) => (minutes === 0 ? '時間剛剛好' : `尚餘 ${minutes} 分鐘`),
    approximateTime: (time) => `約 ${time}`,
  },
  'zh-Hans': {
    edit: '编辑行程',
    delete: '删除行程',
    duplicate: '复制',
    reverse: '创建返程',
    deleteTitle: (name) => `删除“${name}”？`,
    deleteMessage: '删除后无法恢复。',
    confirmDelete: '删除',
    noReturnTitle: '这些路线没有返程',
    noReturnMessage: (routeNumber) =>
      `${routeNumber} 在这两站之间没有返程班次。请新建行程，选择其他路线。`,
    createJourney: '新建行程',
    spare: (minutes) => (minutes === 0 ? '时间刚好' : `还剩 ${minutes} 分钟`),
    approximateTime: (time) => `约 ${time}`,
  },
});
