import { createFeedBackoff } from './backoff';

const FAILURE = {
  feedId: 'gmb',
  errorKind: 'status',
  isRepeated: false,
} as const;

it('resumes a feed when another of its requests succeeds', () => {
  const backoff = createFeedBackoff();
  backoff.recordFailure(FAILURE, 0);
  backoff.recordSuccess('gmb', 100);
  expect(backoff.getDelayMs('gmb', 100)).toBe(0);
});

it('keeps a refusing feed suspended when part of the burst succeeds', () => {
  const backoff = createFeedBackoff();
  backoff.recordFailure({ ...FAILURE, errorKind: 'refused' }, 0);
  backoff.recordSuccess('gmb', 100);
  expect(backoff.getDelayMs('gmb', 100)).toBe(29_900);
});

it('does not suspend a working feed for one URL that keeps failing', () => {
  const backoff = createFeedBackoff();
  backoff.recordFailure({ ...FAILURE, isRepeated: true }, 0);
  expect(backoff.getDelayMs('gmb', 0)).toBe(0);
});
