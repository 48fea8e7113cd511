import fc from 'fast-check';

import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import {
  createCitybusRow,
  createKmbRow,
  createMinibusEta,
  createMinibusStatus,
  createMtrBus,
  createMtrStop,
} from '../../../../tests/support/eta-wire-rows';
import { readEtaReply } from '../../../../tests/support/read-eta-reply';

const FUZZ_OPTIONS = { seed: 20_270_104, numRuns: 300 };

const fieldValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.double().map(String),
  fc.constantFrom(undefined, '', '1e400', '9999-99-99T99:99:99+08:00')
);

/** Generates lists of `row` with up to two fields replaced in each. */
function mutateRows(row: object): fc.Arbitrary<object[]> {
  const changes = fc.dictionary(
    fc.constantFrom(...Object.keys(row)),
    fieldValue,
    { maxKeys: 2 }
  );
  return fc.array(
    changes.map((fields) => ({ ...row, ...fields })),
    { maxLength: 4 }
  );
}

describe.each([
  ['kmb-1A-out-1', 'data', mutateRows(createKmbRow())],
  ['ctb-5B-out', 'data', mutateRows(createCitybusRow({ rmk: '' }))],
  [
    'gmb-2001-1',
    'data',
    mutateRows(createMinibusEta()).chain((eta) =>
      mutateRows(createMinibusStatus({ eta }))
    ),
  ],
  [
    'mtrbus-K52-out',
    'busStop',
    mutateRows(createMtrBus()).chain((bus) =>
      mutateRows(createMtrStop({ bus }))
    ),
  ],
])('the adapter for %s', (routeId, listKey, mutatedRows) => {
  const readReply = (reply: unknown) =>
    readEtaReply({
      catalog: arrivalsCatalog,
      target: getTarget(routeId, 2),
      scope: 'stop',
      reply,
    });

  it('rejects arbitrary JSON as malformed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), async (reply) => {
        expect((await readReply(reply)).errorKind).toBe('malformed');
      }),
      FUZZ_OPTIONS
    );
  });

  it('maps damaged rows to valid times or rejects them', async () => {
    await fc.assert(
      fc.asyncProperty(mutatedRows, async (rows) => {
        const { errorKind, times = [] } = await readReply({ [listKey]: rows });
        expect([undefined, 'malformed']).toContain(errorKind);
        expect(times).not.toContain('Invalid Date');
      }),
      FUZZ_OPTIONS
    );
  });
});
