import type { FeatureCollection } from 'geojson';

import type { Language } from '@/core/i18n/language';

type District = readonly [
  english: string,
  traditional: string,
  simplified: string,
  lat: number,
  lng: number,
];

/** Where two labels collide, the earlier one is drawn. */
const DISTRICTS: readonly District[] = [
  ['Central', '中環', '中环', 22.281, 114.157],
  ['Mong Kok', '旺角', '旺角', 22.3195, 114.1695],
  ['Sha Tin', '沙田', '沙田', 22.382, 114.189],
  ['Tsuen Wan', '荃灣', '荃湾', 22.372, 114.114],
  ['Tuen Mun', '屯門', '屯门', 22.392, 113.975],
  ['Yuen Long', '元朗', '元朗', 22.444, 114.029],
  ['Tai Po', '大埔', '大埔', 22.451, 114.167],
  ['Tung Chung', '東涌', '东涌', 22.289, 113.942],
  ['Tseung Kwan O', '將軍澳', '将军澳', 22.312, 114.26],
  ['Sheung Shui', '上水', '上水', 22.503, 114.128],
  ['Sai Kung', '西貢', '西贡', 22.382, 114.272],
  ['Tsim Sha Tsui', '尖沙咀', '尖沙咀', 22.298, 114.173],
  ['Kwun Tong', '觀塘', '观塘', 22.313, 114.225],
  ['Causeway Bay', '銅鑼灣', '铜锣湾', 22.28, 114.186],
  ['Aberdeen', '香港仔', '香港仔', 22.249, 114.155],
  ['Stanley', '赤柱', '赤柱', 22.219, 114.212],
  ['Chai Wan', '柴灣', '柴湾', 22.265, 114.238],
  ['Airport', '機場', '机场', 22.312, 113.92],
  ['Sham Shui Po', '深水埗', '深水埗', 22.331, 114.162],
  ['Wong Tai Sin', '黃大仙', '黄大仙', 22.342, 114.194],
  ['North Point', '北角', '北角', 22.291, 114.2],
  ['Kwai Chung', '葵涌', '葵涌', 22.363, 114.132],
  ['Tsing Yi', '青衣', '青衣', 22.352, 114.102],
  ['Ma On Shan', '馬鞍山', '马鞍山', 22.423, 114.232],
  ['Tin Shui Wai', '天水圍', '天水围', 22.46, 114.002],
  ['Fanling', '粉嶺', '粉岭', 22.492, 114.14],
  ['Kennedy Town', '堅尼地城', '坚尼地城', 22.282, 114.128],
  ['Wan Chai', '灣仔', '湾仔', 22.277, 114.173],
  ['Hung Hom', '紅磡', '红磡', 22.306, 114.187],
  ['Kowloon City', '九龍城', '九龙城', 22.33, 114.19],
  ['Kowloon Bay', '九龍灣', '九龙湾', 22.323, 114.211],
  ['Yau Ma Tei', '油麻地', '油麻地', 22.311, 114.17],
  ['Kowloon Tong', '九龍塘', '九龙塘', 22.337, 114.177],
  ['Mei Foo', '美孚', '美孚', 22.337, 114.139],
  ['Quarry Bay', '鰂魚涌', '鲗鱼涌', 22.286, 114.213],
  ['Shau Kei Wan', '筲箕灣', '筲箕湾', 22.279, 114.229],
  ['Yau Tong', '油塘', '油塘', 22.297, 114.238],
  ['Tai Wai', '大圍', '大围', 22.373, 114.178],
  ['Pok Fu Lam', '薄扶林', '薄扶林', 22.261, 114.137],
  ['The Peak', '山頂', '山顶', 22.269, 114.15],
  ['Repulse Bay', '淺水灣', '浅水湾', 22.238, 114.197],
  ['Sham Tseng', '深井', '深井', 22.368, 114.06],
  ['Kam Tin', '錦田', '锦田', 22.44, 114.064],
  ['Lok Ma Chau', '落馬洲', '落马洲', 22.511, 114.076],
  ['Sha Tau Kok', '沙頭角', '沙头角', 22.545, 114.222],
  ['Discovery Bay', '愉景灣', '愉景湾', 22.297, 114.014],
  ['Mui Wo', '梅窩', '梅窝', 22.266, 113.997],
  ['Tai O', '大澳', '大澳', 22.254, 113.863],
  ['Cheung Chau', '長洲', '长洲', 22.209, 114.029],
  ['Lamma Island', '南丫島', '南丫岛', 22.208, 114.123],
];

export function createDistrictFeatures(language: Language): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: DISTRICTS.map(
      ([english, traditional, simplified, lat, lng], rank) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lng, lat] },
        properties: {
          rank,
          name: { en: english, 'zh-Hant': traditional, 'zh-Hans': simplified }[
            language
          ],
        },
      })
    ),
  };
}
