import { defineMessages } from '@/core/i18n/define-messages';

export const rideMessages = defineMessages({
  en: {
    channelName: 'Get-off prompts',
    notSaved:
      'Couldn’t save this ride. Prompts still work while Yau Lok is running.',
    speechErrors: {
      voiceMissing:
        'This phone has no voice for that language. Add one in the phone’s text-to-speech settings, or choose another language.',
      speechFailed:
        'The phone’s voice didn’t play. Check its text-to-speech settings.',
    },
    serviceTitle: 'Ride in progress',
    serviceBody: 'Yau Lok will tell you when to get off.',
    findingBus: 'Finding your bus…',
    whereIsBus: 'Where is the bus now?',
    waitingFor: (route: string) => `Waiting for ${route}`,
    changeTo: (route: string) => `Change to ${route}`,
    arrived: 'You’ve arrived',
    stopped: 'Ride stopped',
    offRouteTitle: 'You seem to be off the route',
    offRouteMessage: 'The bus may be on a diversion. Check its route number.',
    openRide: 'Opens your ride',
    replaceTitle: 'Stop your current ride?',
    replaceMessage: (route: string) =>
      `A new ride ends the prompts for route ${route}.`,
    startNewRide: 'Start new ride',
    keepRide: 'Keep current ride',
    alertUnavailable:
      'An alert can’t be set for this stop. Choose a later one.',
  },
  'zh-Hant': {
    channelName: '落車提示',
    notSaved: '未能儲存這次行程。只要程式保持運作，仍會有落車提示。',
    speechErrors: {
      voiceMissing:
        '手機未有這種語言的語音。請在手機的文字轉語音設定中下載，或改選其他語言。',
      speechFailed: '未能播放語音，請檢查手機的文字轉語音設定。',
    },
    serviceTitle: '行程進行中',
    serviceBody: '「有落」會提你落車。',
    findingBus: '正在確認你的位置…',
    whereIsBus: '巴士現時在哪裏？',
    waitingFor: (route) => `等候 ${route}`,
    changeTo: (route) => `轉乘 ${route}`,
    arrived: '已到達',
    stopped: '行程已結束',
    offRouteTitle: '你似乎偏離了路線',
    offRouteMessage: '巴士可能正在改道，請確認路線號碼。',
    openRide: '開啟目前行程',
    replaceTitle: '結束目前的行程？',
    replaceMessage: (route) => `開始新行程後，${route} 的落車提示會停止。`,
    startNewRide: '開始新行程',
    keepRide: '繼續目前行程',
    alertUnavailable: '這個車站不能設定落車提示，請選擇之後的車站。',
  },
  'zh-Hans': {
    channelName: '下车提醒',
    notSaved: '未能保存本次行程。只要应用保持运行，仍会有下车提醒。',
    speechErrors: {
      voiceMissing:
        '手机没有这种语言的语音。请在手机的文字转语音设置中下载，或改选其他语言。',
      speechFailed: '未能播放语音，请检查手机的文字转语音设置。',
    },
    serviceTitle: '行程进行中',
    serviceBody: '“有落”会提醒你下车。',
    findingBus: '正在确认你的位置…',
    whereIsBus: '车辆现在在哪里？',
    waitingFor: (route) => `等候 ${route}`,
    changeTo: (route) => `换乘 ${route}`,
    arrived: '已到达',
    stopped: '行程已结束',
    offRouteTitle: '你似乎偏离了路线',
    offRouteMessage: '车辆可能正在绕行，请确认线路号码。',
    openRide: '打开当前行程',
    replaceTitle: '结束当前行程？',
    replaceMessage: (route) => `开始新行程后，${route} 的下车提醒将停止。`,
    startNewRide: '开始新行程',
    keepRide: '继续当前行程',
    alertUnavailable: '该车站无法设置下车提醒，请选择之后的车站。',
  },
});
