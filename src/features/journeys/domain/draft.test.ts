import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createLegs,
  JOURNEY_NETWORK,
  type LegTuple,
} from '../../../../tests/support/journey-network';
import {
  addLeg,
  alightAtVisit,
  boardAtVisit,
  changeAlightStop,
  createDraft,
  extendDraft,
  getDestination,
  getGap,
  getOrigin,
  hasDraftChanges,
  type JourneyDraft,
  removeLeg,
  setDestination,
  setGap,
  setGapStart,
  setOrigin,
} from './draft';

const catalog = createTestCatalog(JOURNEY_NETWORK);
const ROUTE_ID = 'kmb-1-out-1';
const FIRST_LEG: LegTuple = [ROUTE_ID, 0, 2];
const SECOND_LEG: LegTuple = ['ctb-2-out', 0, 3];
const emptyDraft = createDraft({ id: 'id' });

function getStop(stopId: string) {
  return catalog.getStop(stopId)!;
}

function getVisit(routeId: string, stopIndex: number) {
  return {
    routeId,
    stopIndex,
    stopId: catalog.getRoute(routeId)!.stopIds[stopIndex]!,
  };
}

function createSavedDraft(...tuples: LegTuple[]): JourneyDraft {
  return createDraft({ id: 'id', legs: createLegs(catalog, ...tuples) });
}

function insertLeg(draft: JourneyDraft, tuple: LegTuple): JourneyDraft {
  return addLeg(catalog, draft, createLegs(catalog, tuple)[0]!)._unsafeUnwrap();
}

/** Returns the gap as "index from to". */
function describeGap(draft: JourneyDraft): string | null {
  const gap = getGap(draft);
  return gap && `${gap.legIndex} ${gap.from.id} ${gap.to?.id}`;
}

describe('building between two stops', () => {
  const draft = setDestination(
    catalog,
    setOrigin(catalog, emptyDraft, getStop('kmb-A2')),
    getStop('ctb-I')
  );

  it('has no gap until the origin is picked', () => {
    expect(getGap(emptyDraft)).toBeNull();
  });

  it('opens the gap between the origin and the destination', () => {
    expect(describeGap(draft)).toBe('0 kmb-A2 ctb-I');
  });

  it('moves the gap to the end of an added leg', () => {
    expect(describeGap(insertLeg(draft, FIRST_LEG))).toBe('1 kmb-C ctb-I');
  });

  it('closes the gap when a leg reaches the destination', () => {
    expect(
      getGap(insertLeg(insertLeg(draft, FIRST_LEG), SECOND_LEG))
    ).toBeNull();
  });

  it('shows the first leg’s board stop as the origin', () => {
    expect(getOrigin(insertLeg(draft, FIRST_LEG))?.id).toBe('kmb-A');
  });

  it('starts the gap at another stop that the rider picks', () => {
    expect(
      describeGap(setGapStart(insertLeg(draft, FIRST_LEG), getStop('kmb-X')))
    ).toBe('1 kmb-X ctb-I');
  });

  it('keeps an unreached destination when the gap is reopened', () => {
    const closedDraft = setGap(insertLeg(draft, FIRST_LEG), null);

    expect(describeGap(extendDraft(closedDraft)._unsafeUnwrap())).toBe(
      '1 kmb-C ctb-I'
    );
  });
});

describe('editing a saved journey', () => {
  const draft = createSavedDraft(FIRST_LEG, SECOND_LEG);

  it.each([
    [0, '0 kmb-A ctb-F'],
    [1, '1 kmb-C ctb-I'],
  ])('leaves a gap where leg %d was removed', (legIndex, expectedGap) => {
    expect(describeGap(removeLeg(draft, legIndex))).toBe(expectedGap);
  });

  it('inserts a replacement before the remaining leg', () => {
    expect(insertLeg(removeLeg(draft, 0), FIRST_LEG).legs).toEqual(draft.legs);
  });

  it('moves the destination with the last leg’s alight stop', () => {
    const result = changeAlightStop(catalog, draft, {
      leg: draft.legs[1]!,
      alightStopIndex: 1,
    });

    expect(getDestination(result._unsafeUnwrap())?.id).toBe('ctb-G');
  });

  it('opens a gap when a new alight stop is far from the next leg', () => {
    const result = changeAlightStop(catalog, draft, {
      leg: draft.legs[0]!,
      alightStopIndex: 4,
    });

    expect(describeGap(result._unsafeUnwrap())).toBe('1 kmb-E ctb-F');
  });

  it('boards the first leg at a new origin on its route', () => {
    expect(
      setOrigin(catalog, draft, getStop('kmb-B2')).legs[0]?.boardStopId
    ).toBe('kmb-B');
  });

  it('keeps the legs and opens a gap for an origin off the route', () => {
    expect(describeGap(setOrigin(catalog, draft, getStop('kmb-Y')))).toBe(
      '0 kmb-Y kmb-A'
    );
  });

  it('ends the last leg at a new destination on its route', () => {
    expect(
      setDestination(catalog, draft, getStop('ctb-H')).legs[1]?.alightStopId
    ).toBe('ctb-H');
  });

  it('does not count opening the leg picker as a change', () => {
    expect(hasDraftChanges(extendDraft(draft)._unsafeUnwrap(), draft)).toBe(
      false
    );
  });

  it('counts a removed leg as a change', () => {
    expect(hasDraftChanges(removeLeg(draft, 0), draft)).toBe(true);
  });
});

describe('adding stops from a route', () => {
  const boardedDraft = boardAtVisit(
    catalog,
    emptyDraft,
    getVisit(ROUTE_ID, 2)
  )._unsafeUnwrap();

  it('makes a leg of a board stop and an alight stop', () => {
    const result = alightAtVisit(catalog, boardedDraft, getVisit(ROUTE_ID, 4));

    expect(result._unsafeUnwrap().legs).toEqual(
      createLegs(catalog, [ROUTE_ID, 2, 4])
    );
  });

  it.each([
    ['alightBeforeBoard', boardedDraft, getVisit(ROUTE_ID, 1)],
    ['stopNotOnRoute', boardedDraft, getVisit('kmb-1-in-1', 4)],
    ['noBoardStop', emptyDraft, getVisit(ROUTE_ID, 1)],
  ])('refuses to alight with %s', (expectedError, draft, visit) => {
    expect(alightAtVisit(catalog, draft, visit)._unsafeUnwrapErr()).toBe(
      expectedError
    );
  });

  it('refuses to board at the last stop', () => {
    expect(
      boardAtVisit(
        catalog,
        emptyDraft,
        getVisit(ROUTE_ID, 4)
      )._unsafeUnwrapErr()
    ).toBe('lastStop');
  });
});

it('refuses a fifth leg by every path', () => {
  const draft = createSavedDraft(FIRST_LEG, SECOND_LEG, FIRST_LEG, SECOND_LEG);

  const results = [
    addLeg(catalog, draft, draft.legs[0]!),
    boardAtVisit(catalog, draft, getVisit(ROUTE_ID, 0)),
    extendDraft(draft),
  ];

  expect(results.map((result) => result._unsafeUnwrapErr())).toEqual([
    'tooManyLegs',
    'tooManyLegs',
    'tooManyLegs',
  ]);
});
