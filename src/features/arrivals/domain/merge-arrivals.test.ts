import { createVisitEtas } from './merge-arrivals';

const VISIT = { routeId: 'kmb-1A-out-1', stopId: 'kmb-A', stopIndex: 0 };
const FETCHED_AT = '2027-01-04T03:00:00.000Z';
const PREDICTION = { arrivalAtMs: 0, isScheduled: false, remark: null };

it('keeps the final bus flag of a prediction', () => {
  const predictions = [{ ...PREDICTION, isFinalBus: true }];
  expect(
    createVisitEtas(VISIT, { predictions, remark: null }, FETCHED_AT).etas
  ).toMatchObject([{ isFinalBus: true }]);
});
