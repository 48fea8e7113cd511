import type { Notice } from './notice-store';

export const UNREADABLE_DATA_NOTICE: Notice = {
  tone: 'error',
  text: {
    en: 'Some saved data couldn’t be opened. It has been kept on this phone.',
    'zh-Hant': '部分已儲存的資料無法開啟，原有資料仍保留在手機內。',
    'zh-Hans': '部分已保存的数据无法打开，原数据仍保留在手机中。',
  },
};

export const WRITE_FAILED_NOTICE: Notice = {
  tone: 'error',
  text: {
    en: 'Couldn’t save. Free up some space on your phone and try again.',
    'zh-Hant': '未能儲存。請騰出手機的儲存空間後再試。',
    'zh-Hans': '未能保存。请清理手机存储空间后重试。',
  },
};
