import type { Notice } from '@/core/notices/notice-store';

import type { SpeechError } from '../domain/ports/speech-synthesizer';

export const RIDE_NOT_SAVED_NOTICE: Notice = {
  tone: 'error',
  text: {
    en: 'Couldn’t save this ride. Prompts still work while Yau Lok is running.',
    'zh-Hant': '未能儲存這次行程。只要程式保持運作，仍會有落車提示。',
    'zh-Hans': '未能保存本次行程。只要应用保持运行，仍会有下车提醒。',
  },
};

export const SPEECH_ERROR_NOTICES: Record<SpeechError, Notice> = {
  voiceMissing: {
    tone: 'error',
    text: {
      en: 'This phone has no voice for that language. Add one in the phone’s text-to-speech settings, or choose another language.',
      'zh-Hant':
        '手機未有這種語言的語音。請在手機的文字轉語音設定中下載，或改選其他語言。',
      'zh-Hans':
        '手机没有这种语言的语音。请在手机的文字转语音设置中下载，或改选其他语言。',
    },
  },
  speechFailed: {
    tone: 'error',
    text: {
      en: 'The phone’s voice didn’t play. Check its text-to-speech settings.',
      'zh-Hant': '未能播放語音，請檢查手機的文字轉語音設定。',
      'zh-Hans': '未能播放语音，请检查手机的文字转语音设置。',
    },
  },
};
