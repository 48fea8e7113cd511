import { createCatalogRepository } from '@/features/catalog/data/cache/create-catalog-repository';
import { createCatalogFiles } from '@/features/catalog/data/catalog-files';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import type { NetworkFacts } from '@/features/catalog/data/route-details';
import type { CatalogRepository } from '@/features/catalog/domain/catalog-repository';
import { FEED_IDS } from '@/features/catalog/domain/models';

import { createFakeStorage } from '../../dev/storage.fake';
import { BUILD_TIME_MS, type FeedHost } from './feed-host';

type GeneratedFiles = Record<string, unknown>;

/** Builds the files of a release from what `host` serves. */
export async function buildGeneratedFiles(
  host: FeedHost,
  nowMs = BUILD_TIME_MS,
  facts: Partial<NetworkFacts> = {}
): Promise<GeneratedFiles> {
  const snapshots = await Promise.all(
    FEED_IDS.map((feedId) => host.fetchSnapshot(feedId, { nowMs }))
  );
  host.urls.length = 0;
  return {
    ...createCatalogFiles(
      snapshots.map(({ network }) => network),
      {
        jointRouteIds: [],
        lwbNumbers: [],
        holidays: [],
        timetablesByRouteId: new Map(),
        fareStopsByRouteId: new Map(),
        shapesByRouteId: new Map(),
        ...facts,
      }
    ),
    'revisions.json': Object.fromEntries(
      snapshots.map(({ network, revisions }) => [network.feedId, revisions])
    ),
  };
}

/** Models an installed app, whose storage outlives each launch. */
export function createInstallation(host: FeedHost, files: GeneratedFiles) {
  const storage = createFakeStorage();
  const createRepository = (currentFiles = files) =>
    createCatalogRepository({
      bundledCatalog: readBundledCatalog((name) => currentFiles[name]),
      loadGeneratedFile: (name) => currentFiles[name],
      catalogFeeds: host.catalogFeeds,
      storage,
    });
  return {
    storage,
    createRepository,
    /** @param currentFiles - The files of an app update. */
    launchRepository: async (currentFiles = files) => {
      const repository = createRepository(currentFiles);
      await repository.load();
      return repository;
    },
  };
}

export function refreshDueFeeds(
  repository: CatalogRepository,
  nowMs: number,
  savedRouteIds: readonly string[] = []
) {
  return Promise.all(
    repository
      .getDueFeedIds(nowMs)
      .map((feedId) => repository.refreshFeed(feedId, { nowMs, savedRouteIds }))
  );
}
