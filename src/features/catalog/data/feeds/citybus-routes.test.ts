import { createCitybusRoutes } from './citybus-routes';
import { createLocalizedName } from './normalize-name';

const LISTING = {
  number: '11',
  originName: createLocalizedName('Central', '中環'),
  destName: createLocalizedName('Stanley', '赤柱'),
};

/** Each character of `outbound` and `inbound` is a stop id. */
function createRoutes(outbound: string, inbound: string, previous = []) {
  return createCitybusRoutes(
    LISTING,
    { out: [...outbound], in: [...inbound] },
    previous
  );
}

it('joins two overlapping halves into one loop', () => {
  expect(createRoutes('abcdef', 'cdefgha')).toMatchObject([
    { id: 'ctb-11-out', isCircular: true, stopIds: [...'abcdefgha'] },
  ]);
});

it('starts the return half of a loop at the first inbound stop', () => {
  expect(createRoutes('abcdef', 'cdefgha')).toMatchObject([
    { returnStartIndex: 2 },
  ]);
});

it('keeps a stop of the overlap that only one half lists', () => {
  const [loop] = createRoutes('abcXdef', 'cdeYfga');
  expect(loop.stopIds.join('')).toBe('abcXdeYfga');
});

it('keeps two directions that share three stops at the turning point', () => {
  expect(createRoutes('abcde', 'cdefa').map(({ id }) => id)).toEqual([
    'ctb-11-out',
    'ctb-11-in',
  ]);
});

it.each([
  ['two stops', 'cdea', 1],
  ['one stop', 'dea', 2],
])(
  'joins a known loop only from two shared stops: %s',
  (_, inbound, routeCount) => {
    const lists = { out: [...'abcd'], in: [...inbound] };
    expect(
      createCitybusRoutes({ ...LISTING, number: '94A' }, lists, [])
    ).toHaveLength(routeCount);
  }
);

it('keeps two directions that call at the same stops in reverse', () => {
  expect(createRoutes('abcdef', 'fedcba')).toHaveLength(2);
});

it('swaps the names of an inbound-only route', () => {
  expect(createRoutes('', 'abc')).toMatchObject([
    {
      id: 'ctb-11-in',
      originName: { en: 'Stanley' },
      destName: { en: 'Central' },
    },
  ]);
});

it('keeps the previous routes when a direction comes back empty', () => {
  const previous = createRoutes('abc', 'cda');
  expect(createRoutes('abc', '', previous)).toBe(previous);
});

it('keeps the previous loop when one half comes back empty', () => {
  const previous = createRoutes('abcdef', 'cdefgha');
  expect(createRoutes('abcdef', '', previous)).toBe(previous);
});
