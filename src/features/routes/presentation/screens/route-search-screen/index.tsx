import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Screen } from '@/core/components/screen';
import { useMessages } from '@/core/i18n/use-messages';
import { normalizeRouteQuery } from '@/features/catalog/domain/route-search';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import { routeQuerySchema } from '../../../domain/route-query';
import { searchMessages } from '../../i18n';
import { SearchField } from './_search-field';
import { SearchKeypad } from './_search-keypad';
import { SearchResults } from './_search-results';

export function RouteSearchScreen({
  initialQuery = '',
}: {
  readonly initialQuery?: string;
}): ReactNode {
  const t = useMessages(searchMessages);
  const catalog = useCatalog();
  const { control } = useForm({
    resolver: yupResolver(routeQuerySchema),
    values: { query: initialQuery },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'query' });
  const query = normalizeRouteQuery(field.value);
  const result = useMemo(() => catalog.searchRoutes(query), [catalog, query]);
  const errorText =
    fieldState.error &&
    (fieldState.error.type === 'max' ? t.tooLong : t.invalidCharacters);

  return (
    <Screen>
      <SearchField
        value={field.value}
        errorText={errorText}
        onChange={field.onChange}
      />
      <SearchResults query={query} routeGroups={result.routeGroups} />
      <SearchKeypad
        query={query}
        nextCharacters={result.nextCharacters}
        onChange={field.onChange}
      />
    </Screen>
  );
}
