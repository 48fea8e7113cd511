import { err, ok, type Result } from 'neverthrow';
import { array, object, type Schema, string } from 'yup';

import { reindexLegs } from './journey-leg';
import { indexSchema, journeyLegSchema } from './journey-leg-schema';
import {
  createUniqueName,
  findNameError,
  type NameError,
} from './journey-name';
import { type Journey, MAX_LEG_COUNT } from './models';

export const MAX_JOURNEY_COUNT = 50;

export type JourneyInput = Pick<Journey, 'id' | 'name' | 'legs'>;

export type JourneyError =
  NameError | 'noLegs' | 'tooManyLegs' | 'tooManyJourneys';

export const journeyListSchema: Schema<Journey[]> = array(
  object({
    id: string().required(),
    name: string().required(),
    originStopId: string().required(),
    destStopId: string().required(),
    legs: array(journeyLegSchema.required())
      .min(1)
      .max(MAX_LEG_COUNT)
      .required(),
    createdAt: string().required(),
    updatedAt: string().required(),
    sortOrder: indexSchema,
  }).required()
).required();

function assignSortOrders(journeys: readonly Journey[]): Journey[] {
  return journeys.map((journey, sortOrder) =>
    journey.sortOrder === sortOrder ? journey : { ...journey, sortOrder }
  );
}

/** Returns the fields of a journey that follow from its legs. */
export function deriveLegFields(
  legs: Journey['legs']
): Pick<Journey, 'legs' | 'originStopId' | 'destStopId'> {
  return {
    legs: reindexLegs(legs),
    originStopId: legs[0]?.boardStopId ?? '',
    destStopId: legs.at(-1)?.alightStopId ?? '',
  };
}

/** Replaces the journey that has the input's id, or else appends a new one. */
export function upsertJourney(
  journeys: readonly Journey[],
  { id, name, legs }: JourneyInput,
  nowMs: number
): Result<Journey[], JourneyError> {
  const nameError = findNameError(name);
  if (nameError) return err(nameError);
  if (legs.length === 0) return err('noLegs');
  if (legs.length > MAX_LEG_COUNT) return err('tooManyLegs');
  const otherJourneys = journeys.filter((journey) => journey.id !== id);
  if (otherJourneys.length >= MAX_JOURNEY_COUNT) return err('tooManyJourneys');

  const previous = journeys.find((journey) => journey.id === id);
  const updatedAt = new Date(nowMs).toISOString();
  const savedJourney: Journey = {
    id,
    name: createUniqueName(
      name,
      otherJourneys.map((journey) => journey.name)
    ),
    ...deriveLegFields(legs),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    sortOrder: previous?.sortOrder ?? journeys.length,
  };
  return ok(
    previous
      ? journeys.map((journey) => (journey.id === id ? savedJourney : journey))
      : [...journeys, savedJourney]
  );
}

export function removeJourney(
  journeys: readonly Journey[],
  journeyId: string
): Journey[] {
  return assignSortOrders(journeys.filter(({ id }) => id !== journeyId));
}

/** Moves a journey one position up (-1) or down (1), unless it is at that end. */
export function moveJourney(
  journeys: readonly Journey[],
  journeyId: string,
  offset: -1 | 1
): Journey[] {
  const index = journeys.findIndex(({ id }) => id === journeyId);
  const movedJourneys = [...journeys];
  if (index >= 0 && journeys[index + offset]) {
    movedJourneys.splice(index + offset, 0, ...movedJourneys.splice(index, 1));
  }
  return assignSortOrders(movedJourneys);
}
