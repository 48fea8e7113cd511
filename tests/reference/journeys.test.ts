import { createCatalog } from '@/features/catalog/data/create-catalog';
import { packFeed, unpackFeed } from '@/features/catalog/data/packed-feed';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { FeedNetwork } from '@/features/catalog/domain/models';
import { estimateJourney } from '@/features/journeys/domain/journey-estimate';
import {
  getLegTarget,
  getStopCount,
} from '@/features/journeys/domain/journey-leg';
import { rankLegOptions } from '@/features/journeys/domain/ranking/rank-leg-options';
import {
  findBrokenLegIndex,
  rematchLegs,
} from '@/features/journeys/domain/rematch';
import { reverseLegs } from '@/features/journeys/domain/reverse';
import { searchStopChoices } from '@/features/journeys/domain/stop-choices';
import { getTransfer } from '@/features/journeys/domain/transfer';

import { createSampleJourneys } from '../../dev/sample-journeys';
import { loadBundledCatalog } from '../../scripts/support/load-catalog';
import { loadBuiltCatalog } from '../support/built-catalog';
import { createArrivals, createLegs } from '../support/journey-network';

const catalog = loadBuiltCatalog();

/** Returns the catalog with one KMB stop of a route replaced by `stopIds`. */
function spliceKmbRoute(
  routeId: string,
  {
    stopIndex,
    stopIds,
    addedStops = [],
  }: {
    stopIndex: number;
    stopIds: readonly string[];
    addedStops?: FeedNetwork['stops'];
  }
): Catalog {
  const { feeds, details } = loadBundledCatalog().bundledCatalog;
  const network = unpackFeed(feeds.find(({ feedId }) => feedId === 'kmb')!);
  const routes = network.routes.map((route) =>
    route.id === routeId
      ? { ...route, stopIds: route.stopIds.toSpliced(stopIndex, 1, ...stopIds) }
      : route
  );
  const stops = [...network.stops, ...addedStops];
  return createCatalog({
    feeds: [packFeed({ ...network, routes, stops })],
    details,
  });
}

describe('stop search', () => {
  it.each(['nelson street', '奶路臣街'])(
    'finds the grouped stops for %s',
    (query) => {
      const { stopGroups } = searchStopChoices(catalog, query);

      const group = stopGroups.find(({ stops }) =>
        stops.some(({ id }) => id === 'kmb-6AB438AD3AE100DD')
      );
      expect(group?.stops.length).toBeGreaterThan(1);
      expect(new Set(stopGroups.map(({ id }) => id)).size).toBe(
        stopGroups.length
      );
    }
  );
});

describe('legs', () => {
  it('rides the whole loop of 85M to the stop where it started', () => {
    const [leg] = createLegs(catalog, ['kmb-85M-out-1', 0, 29]);

    expect(leg?.alightStopId).toBe(leg?.boardStopId);
    expect(leg?.rideMinutesEstimate).toBeGreaterThan(43);
  });

  it('estimates over 25 min for the one 36 km segment of minibus 616S', () => {
    const [leg] = createLegs(catalog, ['gmb-2004762-2', 0, 1]);

    expect(leg?.rideMinutesEstimate).toBeGreaterThan(25);
  });

  it('keeps apart two consecutive stops of 48X that share a name', () => {
    const legs = createLegs(
      catalog,
      ['kmb-48X-in-1', 10, 14],
      ['kmb-48X-in-1', 10, 15]
    );

    expect(rematchLegs(catalog, legs).map((leg) => leg.alightStopId)).toEqual([
      'kmb-81B719F7DC3F0FAD',
      'kmb-9E8E99C5BB698AC2',
    ]);
  });

  it('asks only for the ETAs of the chosen visit of a stop on Citybus 110', () => {
    const { id, stopIds } = catalog
      .getRoutesByNumber('110')
      .find(({ operatorId }) => operatorId === 'ctb')!;
    const secondIndex = stopIds.lastIndexOf('ctb-001379');
    const legs = createLegs(catalog, [id, secondIndex, secondIndex + 2]);

    const target = getLegTarget(rematchLegs(catalog, legs)[0]!);

    expect(stopIds.indexOf('ctb-001379')).toBeLessThan(secondIndex);
    expect(
      catalog
        .getEquivalentVisits(target, target.alightStopIndex)
        .filter(({ routeId }) => routeId === id)
    ).toMatchObject([{ stopId: 'ctb-001379', stopIndex: secondIndex }]);
  });
});

describe('catalog changes', () => {
  it('ends a leg on 208 at the same stop after a stop is inserted', () => {
    const legs = createLegs(catalog, ['kmb-208-out-1', 2, 10]);
    const changedCatalog = spliceKmbRoute('kmb-208-out-1', {
      stopIndex: 5,
      stopIds: [
        catalog.getRoute('kmb-208-out-1')!.stopIds[5]!,
        'kmb-6AB438AD3AE100DD',
      ],
    });

    expect(rematchLegs(changedCatalog, legs)).toMatchObject([
      { alightStopId: legs[0]?.alightStopId, alightStopIndex: 11 },
    ]);
  });

  it('repairs a leg on 182 whose stop was replaced by one 28 m away', () => {
    const newStop = catalog.getStop('kmb-50C82DFB0AC97FC8')!;
    const oldStop = {
      ...newStop,
      id: 'kmb-A9069A17B1474D76',
      lat: newStop.lat + 0.00025,
    };
    const oldCatalog = spliceKmbRoute('kmb-182-in-1', {
      stopIndex: 3,
      stopIds: [oldStop.id],
      addedStops: [oldStop],
    });
    const legs = createLegs(oldCatalog, ['kmb-182-in-1', 3, 12]);

    expect(findBrokenLegIndex(catalog, legs)).toBeNull();
    expect(rematchLegs(catalog, legs)).toMatchObject([
      { routeId: 'kmb-182-in-1', boardStopId: newStop.id },
    ]);
  });

  it('does not ask to repair a route that runs on race days only', () => {
    expect(
      findBrokenLegIndex(catalog, createLegs(catalog, ['kmb-848-out-1', 0, 1]))
    ).toBeNull();
  });
});

describe('transfers from 1A at Nelson Street', () => {
  const [firstLeg, nearLeg, farLeg] = createLegs(
    catalog,
    ['kmb-1A-out-1', 25, 26],
    ['kmb-67X-in-1', 3, 5],
    ['kmb-281A-in-1', 12, 14]
  );

  it('gives no warning for the 146 m to 67X', () => {
    expect(getTransfer(firstLeg!, nearLeg!)).toEqual({
      walkMeters: expect.closeTo(146, -0.5),
      bufferMinutes: 2,
      isFar: false,
    });
  });

  it('warns about the 903 m to 281A', () => {
    expect(getTransfer(firstLeg!, farLeg!)).toMatchObject({
      walkMeters: expect.closeTo(903, -1),
      isFar: true,
    });
  });

  it('skips a 281A that leaves before the walk ends', () => {
    const legArrivals = [createArrivals([0]), createArrivals([10, 15])];

    const estimates = estimateJourney({
      catalog,
      legs: [firstLeg!, farLeg!],
      legArrivals,
      firstEta: legArrivals[0]?.etas[0],
    });

    expect(estimates[1]).toMatchObject({ eta: legArrivals[1]?.etas[1] });
  });
});

describe('from Kowloon Bay to The Landmark', () => {
  const { legs } = createSampleJourneys(catalog)[0]!;

  it('finds both legs of the sample journey', () => {
    expect(legs.map(getStopCount)).toEqual([13, 12]);
  });

  it('ranks the direct route 101 first', () => {
    const [option] = rankLegOptions(catalog, {
      from: legs[0]!.boardStop,
      to: legs[1]!.alightStop,
    });

    expect(option?.routeGroup.primaryRoute.number).toBe('101');
  });

  it('ranks 104 first from Nelson Street, with The Landmark preselected', () => {
    const [option] = rankLegOptions(catalog, {
      from: legs[0]!.alightStop,
      to: legs[1]!.alightStop,
    });

    const { number, stopIds } = catalog.getRoute(option!.routeId)!;
    expect(number).toBe('104');
    expect(
      catalog.getStop(stopIds[option!.alightStopIndex!]!)?.name.en
    ).toMatch(/^The Landmark/);
  });

  it('reverses into a journey with a short transfer', () => {
    const [first, second] = reverseLegs(catalog, legs)._unsafeUnwrap();

    expect([first?.routeNumber, second?.routeId]).toEqual([
      '104',
      'kmb-1A-in-1',
    ]);
    expect(getTransfer(first!, second!).isFar).toBe(false);
  });
});
