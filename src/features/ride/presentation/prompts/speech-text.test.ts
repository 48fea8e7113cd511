import {
  formatSpokenDistance,
  formatSpokenRouteNumber,
  formatSpokenStopName,
} from './speech-text';

describe('formatSpokenStopName', () => {
  it.each([
    ['Tuen Mun Road BBI', 'Tuen Mun Road Interchange'],
    ['Luen Fat Street (Lamp Post EA8498)', 'Luen Fat Street'],
    [
      'Tung Tau Estate (Tung Lung Road) Terminus',
      'Tung Tau Estate Tung Lung Road Terminus',
    ],
    ['Sha Tau Kok Rd, near L/P N1234', 'Sha Tau Kok Road'],
    [
      'Fo Chun Road near L/P GE 3106 outside The Horizon',
      'Fo Chun Road outside The Horizon',
    ],
    ['No. 113 Argyle Street', 'number 113 Argyle Street'],
    ['Castle Peak Road - San Tin', 'Castle Peak Road San Tin'],
    [
      'HK Science Park, opp. Phase 2',
      'Hong Kong Science Park, opposite Phase 2',
    ],
    ['St. Teresa’s Hospital', 'St. Teresa’s Hospital'],
  ])('says %s as %s', (name, expectedText) => {
    expect(formatSpokenStopName(name, 'english')).toBe(expectedText);
  });

  it.each([
    ['聯發街,燈柱EA8498外', '聯發街'],
    ['東頭邨（東隆道）小巴總站', '東頭邨 東隆道 小巴總站'],
    ['科學園路巴士停車灣近AE1877號燈柱', '科學園路巴士停車灣'],
    ['康業街, 近采葉庭６座', '康業街，近采葉庭6座'],
  ])('says %s as %s in Cantonese', (name, expectedText) => {
    expect(formatSpokenStopName(name, 'cantonese')).toBe(expectedText);
  });

  it('keeps only the first part of a long name', () => {
    const name =
      'Fung Tak Road, near Fire Services Department Wong Tai Sin Rank and File Married Quarters Block A';

    expect(formatSpokenStopName(name, 'english')).toBe('Fung Tak Road');
  });

  it('keeps a name that would otherwise be empty', () => {
    expect(formatSpokenStopName('Lamp Post V123', 'english')).toBe(
      'Lamp Post V123'
    );
  });
});

it.each([
  ['1A', '1-A', '一A'],
  ['2', '2', '二'],
  ['10', '10', '十'],
  ['11', '11', '十一'],
  ['20', '20', '二十'],
  ['N21', 'N-21', 'N二十一'],
  ['104', '1-0-4', '一零四'],
  ['44A1', '44-A-1', '四十四A一'],
])('says route %s as %s and %s', (routeNumber, english, chinese) => {
  expect(formatSpokenRouteNumber(routeNumber, 'english')).toBe(english);
  expect(formatSpokenRouteNumber(routeNumber, 'cantonese')).toBe(chinese);
});

it.each([
  [287, 'english', '290 metres'],
  [21_300, 'english', '21 kilometres'],
  [3_400, 'mandarin', '3公里'],
] as const)('says %d m in %s as %s', (meters, language, expectedText) => {
  expect(formatSpokenDistance(meters, language)).toBe(expectedText);
});
