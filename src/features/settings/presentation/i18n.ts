import { defineMessages } from '@/core/i18n/define-messages';
import type { Language } from '@/core/i18n/language';

import type { SpeechLanguage } from '../domain/settings';

/** Each language is named in itself, so a rider can find it from any other. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

export const SPEECH_LANGUAGE_NAMES: Readonly<Record<SpeechLanguage, string>> = {
  cantonese: '廣東話',
  mandarin: '普通话',
  english: 'English',
};

export const settingsMessages = defineMessages({
  en: {
    title: 'Settings',
    prompts: 'Get-off prompts',
    voice: 'Voice',
    speechLanguage: 'Speech language',
    firstPrompt: 'First prompt',
    secondPrompt: 'Second prompt',
    promptsHint: 'Each prompt comes this far before your stop.',
    playSample: 'Play a sample',
    colours: 'Colours',
    imminent: 'Arriving',
    tight: 'Tight',
    coloursHint: (imminentMin: number, tightMin: number) =>
      `Red within ${imminentMin} min, amber within ${tightMin} min, green after that.`,
    decrease: (name: string) => `Decrease ${name}`,
    increase: (name: string) => `Increase ${name}`,
    language: 'Language',
    systemLanguage: 'Same as phone',
    about: 'About and data sources',
    clearAll: 'Clear all saved data',
    clearTitle: 'Clear all saved data?',
    clearMessage:
      'This deletes your journeys, ride history and recent routes, and stops any ride. Your settings stay. It can’t be undone.',
    clearConfirm: 'Clear all',
    cleared: 'Saved data cleared',
    clearFailed: 'Some data couldn’t be cleared. Please try again.',
  },
  'zh-Hant': {
    title: '設定',
    prompts: '落車提示',
    voice: '語音',
    speechLanguage: '語音語言',
    firstPrompt: '第一次提示',
    secondPrompt: '第二次提示',
    promptsHint: '提示會在距離落車站上述站數及距離時發出。',
    playSample: '試聽',
    colours: '顏色',
    imminent: '即將到站',
    tight: '時間緊迫',
    coloursHint: (imminentMin, tightMin) =>
      `${imminentMin} 分鐘內顯示紅色，${tightMin} 分鐘內顯示黃色，其餘顯示綠色。`,
    decrease: (name) => `調低${name}`,
    increase: (name) => `調高${name}`,
    language: '語言',
    systemLanguage: '跟隨手機設定',
    about: '關於及資料來源',
    clearAll: '清除所有已儲存資料',
    clearTitle: '清除所有已儲存資料？',
    clearMessage:
      '你的行程、乘車紀錄及最近查看的路線將被刪除，進行中的行程亦會結束。設定會保留。此操作無法復原。',
    clearConfirm: '全部清除',
    cleared: '已清除儲存的資料',
    clearFailed: '部分資料未能清除，請再試一次。',
  },
  'zh-Hans': {
    title: '设置',
    prompts: '下车提醒',
    voice: '语音',
    speechLanguage: '播报语言',
    firstPrompt: '第一次提醒',
    secondPrompt: '第二次提醒',
    promptsHint: '提醒会在距下车站上述站数和距离时发出。',
    playSample: '试听',
    colours: '颜色',
    imminent: '即将到站',
    tight: '时间紧张',
    coloursHint: (imminentMin, tightMin) =>
      `${imminentMin} 分钟内显示红色，${tightMin} 分钟内显示黄色，其余显示绿色。`,
    decrease: (name) => `调低${name}`,
    increase: (name) => `调高${name}`,
    language: '语言',
    systemLanguage: '跟随系统',
    about: '关于及数据来源',
    clearAll: '清除所有已保存数据',
    clearTitle: '清除所有已保存数据？',
    clearMessage:
      '你的行程、乘车记录和最近查看的路线将被删除，进行中的行程也会结束。设置会保留。此操作无法撤销。',
    clearConfirm: '全部清除',
    cleared: '已清除保存的数据',
    clearFailed: '部分数据未能清除，请重试。',
  },
});
