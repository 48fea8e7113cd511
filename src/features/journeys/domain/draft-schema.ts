import { array, object, type Schema, string } from 'yup';

import type { JourneyDraft } from './draft';
import {
  indexSchema,
  journeyLegSchema,
  savedStopSchema,
} from './journey-leg-schema';
import { MAX_LEG_COUNT } from './models';

const pickedStopSchema = savedStopSchema
  .shape({ id: string().required() })
  .nullable()
  .defined();

export const draftSchema: Schema<JourneyDraft> = object({
  id: string().required(),
  name: string().defined(),
  legs: array(journeyLegSchema.required()).max(MAX_LEG_COUNT).required(),
  origin: pickedStopSchema,
  destination: pickedStopSchema,
  gapIndex: indexSchema.max(MAX_LEG_COUNT).nullable().defined(),
  gapStartStop: pickedStopSchema,
  boardVisit: object({
    routeId: string().required(),
    stopId: string().required(),
    stopIndex: indexSchema,
  })
    .nullable()
    .defined(),
});
