/** The open-source works in the release, by licence. */
export const LICENCES = [
  {
    name: 'MIT License',
    url: 'https://opensource.org/license/mit',
    works:
      'React, React Native, Expo, MapLibre React Native, Reanimated, Gesture Handler, Screens, SVG, Safe Area Context, Bottom Sheet, FlashList, Async Storage, NetInfo, Zustand, React Hook Form, Yup, axios, date-fns, neverthrow, Papa Parse, p-limit',
  },
  {
    name: 'BSD 2-Clause License',
    url: 'https://github.com/maplibre/maplibre-native/blob/main/LICENSE.md',
    works: 'MapLibre Native',
  },
  {
    name: 'BSD 3-Clause License',
    url: 'https://github.com/protomaps/basemaps/blob/main/LICENSE.md',
    works: 'Protomaps basemap style',
  },
  {
    name: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
    works: 'Polyline Codec',
  },
  { name: 'ISC License', url: 'https://lucide.dev/license', works: 'Lucide' },
  {
    name: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
    works: 'Inter, Noto Sans HK',
  },
  {
    name: 'Open Database License 1.0',
    url: 'https://www.openstreetmap.org/copyright',
    works: 'OpenStreetMap',
  },
] as const;
