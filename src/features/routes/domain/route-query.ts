import { object, string } from 'yup';

import { normalizeRouteQuery } from '@/features/catalog/domain/route-search';

/** No route number has over four characters; the margin allows for a typo. */
const MAX_ROUTE_QUERY_LENGTH = 8;

export const routeQuerySchema = object({
  query: string()
    .defined()
    .transform(normalizeRouteQuery)
    .matches(/^[0-9A-Z]*$/, 'query must hold only letters and digits')
    .max(
      MAX_ROUTE_QUERY_LENGTH,
      `query length must not exceed ${MAX_ROUTE_QUERY_LENGTH}`
    ),
});
