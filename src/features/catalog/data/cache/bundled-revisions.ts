import type { FeedId } from '../../domain/models';
import type { Revisions } from '../feeds/catalog-feed';

/** The generated file with the revisions of the bundled feeds. */
export const REVISIONS_FILE_NAME = 'revisions.json';

export type RevisionsFile = Readonly<Partial<Record<FeedId, Revisions>>>;

/** Returns a generated file's parsed JSON, or undefined if it is absent. */
export type LoadGeneratedFile = (
  fileName: typeof REVISIONS_FILE_NAME
) => unknown;

export function readBundledRevisions(
  loadFile: LoadGeneratedFile | undefined,
  feedId: FeedId
): Revisions {
  const file = loadFile?.(REVISIONS_FILE_NAME) as RevisionsFile | undefined;
  return file?.[feedId] ?? {};
}
