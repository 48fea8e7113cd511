import { findBundleProblems } from './find-bundle-problems';

const RELEASE_SOURCES = [
  '/src/main.ts',
  '/src/features/map/presentation/native-map-renderer.tsx',
  '/node_modules/@maplibre/maplibre-react-native/lib/module/index.js',
];

it('accepts a release bundle', () => {
  expect(findBundleProblems(RELEASE_SOURCES)).toEqual([]);
});

it.each([
  '/dev/storage.fake.ts',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/maplibre-gl/dist/maplibre-gl.mjs',
])('rejects a bundle that contains %s', (source) => {
  expect(findBundleProblems([...RELEASE_SOURCES, source])).toEqual([
    `contains ${source}`,
  ]);
});

it('rejects a bundle without the release entry', () => {
  expect(findBundleProblems(RELEASE_SOURCES.slice(1))).toEqual([
    'lacks /src/main.ts',
  ]);
});
