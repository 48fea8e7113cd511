import fc from 'fast-check';

import { createLocalizedName, normalizeEnglishName } from './normalize-name';

it.each([
  ['SAU MAU PING (CENTRAL)', 'Sau Mau Ping (Central)'],
  ['TAI LAM TUNNEL BBI', 'Tai Lam Tunnel BBI'],
  ['MONG KOK MTR STATION', 'Mong Kok MTR Station'],
  ['HK MUSEUM OF HISTORY', 'HK Museum of History'],
  ['CHINESE YMCA COLLEGE', 'Chinese YMCA College'],
  ['H.K.U.S.T. (SOUTH)', 'H.K.U.S.T. (South)'],
  ['CITY ONE PHASE III', 'City One Phase III'],
  ['TSZ WAN SHAN RD.', 'Tsz Wan Shan Rd.'],
  ['MA ON SHAN TO KWA WAN', 'Ma On Shan To Kwa Wan'],
  ['THE PEAK', 'The Peak'],
  ["ST. TERESA'S HOSPITAL", "St. Teresa's Hospital"],
  ["O'BRIEN ROAD", "O'Brien Road"],
  ['CLEAR WATER BAY 1ST BEACH', 'Clear Water Bay 1st Beach'],
  ['K11 MUSEA', 'K11 Musea'],
  ['TSING YI STATION(Alighting)', 'Tsing Yi Station (Alighting)'],
  ['apm MILLENNIUM CITY 5', 'apm Millennium City 5'],
  ['AIRPORT and HZMB Control Point', 'Airport and HZMB Control Point'],
  ['JORDAN Road outside House No. 40', 'Jordan Road outside House No. 40'],
  ['Adventist Hospital (CIRCULAR)', 'Adventist Hospital (Circular)'],
])('writes %s as %s', (name, expected) => {
  expect(normalizeEnglishName(name)).toBe(expected);
});

it('leaves a name in normal case unchanged', () => {
  expect(normalizeEnglishName('The ANGLE, near PopWalk')).toBe(
    'The ANGLE, near PopWalk'
  );
});

it.each(['旺角 (MK350)', '旺角(KT512a)', '旺角 (TN533a'])(
  'removes the pole code of %s',
  (name) => {
    expect(createLocalizedName('', name)['zh-Hant']).toBe('旺角');
  }
);

it('removes Chinese text that precedes a tab in an English name', () => {
  expect(normalizeEnglishName('西沙路\tSai Sha Road')).toBe('Sai Sha Road');
});

it('uses the Traditional name where there is no Simplified one', () => {
  expect(createLocalizedName('The Parkhill', '柏𣾷', null)['zh-Hans']).toBe(
    '柏𣾷'
  );
});

it('uses the Chinese name where there is no English one', () => {
  expect(createLocalizedName(undefined, '旺角').en).toBe('旺角');
});

it('leaves only single spaces between words in any name', () => {
  const unit = fc.constantFrom(...' \t\n\u3000\u00a0Aa(旺)');
  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      expect(normalizeEnglishName(name)).toMatch(/^(\S+( \S+)*)?$/);
    }),
    { seed: 1 }
  );
});
