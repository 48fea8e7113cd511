import { useMessages } from '@/core/i18n/use-messages';

import { getFeedId } from '../domain/identifiers';
import { OPERATOR_IDS } from '../domain/models';
import { useCatalog } from './catalog-context';
import { catalogMessages } from './i18n';

interface DataDate {
  readonly operatorName: string;
  readonly fetchedAt: string | undefined;
}

/** Returns when each operator's routes and stops were last fetched. */
export function useDataDates(): readonly DataDate[] {
  const { fetchedAtByFeed } = useCatalog();
  const { operators } = useMessages(catalogMessages);
  return OPERATOR_IDS.map((operatorId) => ({
    operatorName: operators[operatorId],
    fetchedAt: fetchedAtByFeed[getFeedId(operatorId)],
  }));
}
