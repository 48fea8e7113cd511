const FORBIDDEN_SOURCE =
  /^\/(dev|scripts|tests)\/|\/node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

/** Their presence shows that the list is the release's, in the expected form. */
const REQUIRED_SOURCES = [
  '/src/main.ts',
  '/src/features/map/presentation/native-map-renderer.tsx',
];

/** @param sources - A source map's paths, from the project root. */
export function findBundleProblems(sources: readonly string[]): string[] {
  return [
    ...sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `contains ${source}`),
    ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
      (source) => `lacks ${source}`
    ),
  ];
}
