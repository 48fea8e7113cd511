import { array, number, object, type Schema, string } from 'yup';

import { journeyLegSchema } from '@/features/journeys/domain/journey-leg-schema';

import { PROGRESS_SOURCES, RIDE_STATES, type RideSession } from './models';

const requiredNumber = number().required();
const nullableNumber = number().nullable().defined();

const sampleSchema = object({
  lat: requiredNumber,
  lng: requiredNumber,
  offsetMeters: requiredNumber,
  timeMs: requiredNumber,
}).required();

const trackingSchema = object({
  timeMs: requiredNumber,
  lastFixTimestampMs: nullableNumber,
  candidates: array(
    sampleSchema.shape({
      segmentIndex: requiredNumber,
      cost: requiredNumber,
    })
  ).required(),
  samples: array(sampleSchema).required(),
  unmatchedDurationMs: requiredNumber,
  dwellDurationMs: requiredNumber,
});

const legStateSchema = object({
  progress: object({
    offsetMeters: requiredNumber,
    source: string().oneOf(PROGRESS_SOURCES).required(),
    elapsedMs: requiredNumber,
  })
    .nullable()
    .defined(),
  tracking: trackingSchema.required(),
  pathLengthMeters: nullableNumber,
  startElapsedMs: requiredNumber,
  departureElapsedMs: nullableNumber,
  signalLossDurationMs: requiredNumber,
});

export const rideSessionSchema: Schema<RideSession> = object({
  id: string().required(),
  journeyId: string().nullable().defined(),
  legs: array(journeyLegSchema.required()).required(),
  legIndex: requiredNumber.integer().min(0),
  state: string().oneOf(RIDE_STATES).required(),
  startedAt: string().required(),
  promptsFired: array(string().required()).required(),
  updatedAtMs: requiredNumber,
  elapsedMs: requiredNumber,
  legState: legStateSchema.required(),
}).test(
  'leg-index',
  'legIndex must be less than the length of legs',
  (session) => !session || session.legIndex < session.legs?.length
);
