import { number, object, type ObjectSchema, string } from 'yup';

import { localizedTextSchema } from '@/core/i18n/language';
import { OPERATOR_IDS } from '@/features/catalog/domain/models';

import { type JourneyLeg, MAX_RIDE_MINUTES, type SavedStop } from './models';

export const indexSchema = number().integer().min(0).required();

export const rideMinutesSchema = number()
  .positive()
  .max(MAX_RIDE_MINUTES)
  .required();

export const savedStopSchema: ObjectSchema<SavedStop> = object({
  name: localizedTextSchema.required(),
  lat: number().min(-90).max(90).required(),
  lng: number().min(-180).max(180).required(),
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
  rideMinutesEstimate: rideMinutesSchema,
});
