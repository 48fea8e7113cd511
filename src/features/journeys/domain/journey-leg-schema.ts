import { number, object, type ObjectSchema, string } from 'yup';

import { localizedTextSchema } from '@/core/i18n/language';
import { OPERATOR_IDS } from '@/features/catalog/domain/models';

import type { JourneyLeg, SavedStop } from './models';

export const indexSchema = number().integer().min(0).required();

export const savedStopSchema: ObjectSchema<SavedStop> = object({
  name: localizedTextSchema.required(),
  lat: number().required(),
  lng: number().required(),
});

export const journeyLegSchema: ObjectSchema<JourneyLeg> = object({
  index: indexSchema,
  routeId: string().required(),
  routeNumber: string().required(),
  operatorId: string().oneOf(OPERATOR_IDS).required(),
  routeDestName: localizedTextSchema.required(),
  boardStopId: string().required(),
  boardStopIndex: indexSchema,
  boardStop: savedStopSchema.required(),
  alightStopId: string().required(),
  alightStopIndex: indexSchema,
  alightStop: savedStopSchema.required(),
  rideMinutesEstimate: number().positive().required(),
});
