import type { ReferenceName, ReferenceStop } from '../reference-network';

/** Returns the `_en`, `_tc` and `_sc` fields; the data has no Simplified names. */
export function createNameFields(
  prefix: 'name' | 'orig' | 'dest',
  { en, zh }: ReferenceName
): Record<string, string> {
  return { [`${prefix}_en`]: en, [`${prefix}_tc`]: zh, [`${prefix}_sc`]: zh };
}

/** Returns a stop row of the KMB or Citybus feed. */
export function createStopRow(stop: ReferenceStop): Record<string, string> {
  return {
    stop: stop.stopId,
    ...createNameFields('name', stop.name),
    lat: String(stop.lat),
    long: String(stop.lng),
  };
}
