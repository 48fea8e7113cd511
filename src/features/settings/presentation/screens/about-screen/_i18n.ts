import { defineMessages } from '@/core/i18n/define-messages';

export const aboutMessages = defineMessages({
  en: {
    title: 'About',
    version: (version: string) => `Version ${version}`,
    dataDates: 'Routes and stops updated',
    noData: 'Not downloaded',
    privacyTitle: 'Privacy',
    privacy:
      'Yau Lok has no account, advertising or tracking. Your location, journeys and settings stay on this phone. To get arrival times, it asks the operators’ open-data services about the stops and routes on your screen; like any website, they see your internet address.',
    sourcesTitle: 'Data sources',
    sources:
      'Arrival times, routes and stops come from KMB, Long Win Bus, Citybus, the MTR Corporation and the Transport Department through DATA.GOV.HK. Route lines come from the CSDI Portal, and holidays from 1823. The Government of the Hong Kong SAR and these organisations own the intellectual property in the data. Times are estimates, and Yau Lok is independent of the operators.',
    mapCredit:
      'Map data © OpenStreetMap contributors, under the Open Database License, with tiles by Protomaps and Natural Earth.',
    licencesTitle: 'Open-source licences',
  },
  'zh-Hant': {
    title: '關於',
    version: (version) => `版本 ${version}`,
    dataDates: '路線及車站資料更新日期',
    noData: '未下載',
    privacyTitle: '私隱',
    privacy:
      '「有落」不設帳戶，沒有廣告，亦不會追蹤你。你的位置、行程及設定只會留在這部手機。為取得到站時間，程式會向營辦商的開放數據服務查詢畫面上的車站及路線；與瀏覽網站一樣，對方會看到你的 IP 位址。',
    sourcesTitle: '資料來源',
    sources:
      '到站時間、路線及車站資料由九巴、龍運巴士、城巴、港鐵公司及運輸署透過「資料一線通」（DATA.GOV.HK）提供。路線走線來自空間數據共享平台，公眾假期來自 1823。資料的知識產權屬香港特別行政區政府及上述機構所有。所有時間僅屬估計，「有落」與各營辦商並無關連。',
    mapCredit:
      '地圖資料 © OpenStreetMap 貢獻者，以開放資料庫授權（ODbL）提供；圖磚來自 Protomaps 及 Natural Earth。',
    licencesTitle: '開源授權',
  },
  'zh-Hans': {
    title: '关于',
    version: (version) => `版本 ${version}`,
    dataDates: '路线及车站数据更新日期',
    noData: '未下载',
    privacyTitle: '隐私',
    privacy:
      '“有落”无需账号，没有广告，也不会追踪你。你的位置、行程和设置只保存在这部手机中。为获取到站时间，应用会向运营商的开放数据服务查询屏幕上的车站和路线；与浏览网站一样，对方会看到你的 IP 地址。',
    sourcesTitle: '数据来源',
    sources:
      '到站时间、路线及车站数据由九巴、龙运巴士、城巴、港铁公司及运输署通过“资料一线通”（DATA.GOV.HK）提供。路线走向来自空间数据共享平台，公众假期来自 1823。数据的知识产权归香港特别行政区政府及上述机构所有。所有时间仅为估计，“有落”与各运营商没有关联。',
    mapCredit:
      '地图数据 © OpenStreetMap 贡献者，以开放数据库许可（ODbL）提供；瓦片来自 Protomaps 及 Natural Earth。',
    licencesTitle: '开源许可',
  },
});
