import { createTestCatalog } from '../../../../tests/support/create-test-catalog';

const NELSON_STREET = {
  en: 'Nelson Street, Mong Kok',
  'zh-Hant': '旺角奶路臣街',
  'zh-Hans': '旺角奶路臣街',
};
const STAR_FERRY = {
  en: 'Star Ferry',
  'zh-Hant': '尖沙咀碼頭',
  'zh-Hans': '尖沙咀码头',
};

const catalog = createTestCatalog({
  stops: [
    { id: 'kmb-A', name: NELSON_STREET },
    { id: 'kmb-B', name: 'Mong Kok East', northMeters: 500 },
    { id: 'kmb-C', name: 'Mong Kok', northMeters: 1000 },
    { id: 'kmb-D', name: STAR_FERRY, northMeters: 1500 },
    { id: 'kmb-E', name: 'Mong Kok Road', northMeters: 2000 },
    { id: 'kmb-F', name: 'Unserved', northMeters: 2500 },
    { id: 'ctb-A', name: 'Bank Centre, Nelson Street', northMeters: 10 },
    { id: 'ctb-B', name: "Queen's Road", northMeters: 3000 },
  ],
  routes: [
    {
      id: 'kmb-1-out-1',
      stopIds: ['kmb-A', 'kmb-B', 'kmb-C', 'kmb-D', 'kmb-E'],
    },
    { id: 'kmb-2-out-1', stopIds: ['kmb-D', 'kmb-E'] },
    { id: 'ctb-3-out', stopIds: ['ctb-A', 'ctb-B'] },
  ],
});

const searchIds = (query: string, limit = 10) =>
  catalog.searchStops(query, limit).map(({ id }) => id);

describe('searchStops', () => {
  it.each([
    [' NELSON  street', 'kmb-A'],
    ['kok nelson', 'kmb-A'],
    ['ｎｅｌｓｏｎ', 'kmb-A'],
    ['奶路臣街', 'kmb-A'],
    ['碼頭', 'kmb-D'],
    ['码头', 'kmb-D'],
    ['starferry', 'kmb-D'],
    ['queens road', 'ctb-B'],
    ['Queen’s', 'ctb-B'],
  ])('finds one physical stop for "%s"', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it('ranks the exact name, then prefixes with the busiest first, then the rest', () => {
    expect(searchIds('mong kok')).toEqual(['kmb-C', 'kmb-E', 'kmb-B', 'kmb-A']);
  });

  it('returns at most the limit', () => {
    expect(searchIds('mong kok', 2)).toHaveLength(2);
  });

  it('names a group after the stop that matched', () => {
    expect(catalog.searchStops('bank', 1)[0]?.name.en).toBe(
      'Bank Centre, Nelson Street'
    );
  });

  it.each(['', '  ', '(.*[\\', 'unserved'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchIds(query)).toEqual([]);
    }
  );
});
