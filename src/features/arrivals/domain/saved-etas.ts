import { array, boolean, number, object, type Schema, string } from 'yup';

import { localizedTextSchema } from '@/core/i18n/language';

import type { VisitEtas } from './models';

export interface SavedVisit extends VisitEtas {
  readonly visitKey: string;
}

const timeSchema = string()
  .required()
  .test('time', '${path} must be an ISO time', (time) =>
    Number.isFinite(Date.parse(time))
  );

const remarkSchema = localizedTextSchema.nullable().defined();

export const savedVisitsSchema: Schema<SavedVisit[]> = array(
  object({
    visitKey: string().required(),
    etas: array(
      object({
        routeId: string().required(),
        stopId: string().required(),
        stopIndex: number().required(),
        seq: number().required(),
        arrivalAt: timeSchema,
        isScheduled: boolean().required(),
        isFinalBus: boolean(),
        variantRouteId: string(),
        remark: remarkSchema,
        fetchedAt: timeSchema,
      }).required()
    ).required(),
    remark: remarkSchema,
    fetchedAt: timeSchema,
  }).required()
).required();
