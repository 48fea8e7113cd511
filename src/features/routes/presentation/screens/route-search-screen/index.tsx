import { yupResolver } from '@hookform/resolvers/yup';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { type ReactNode, useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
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
  const { isLargeText } = useTheme();
  const catalog = useCatalog();
  const { control } = useForm({
    resolver: yupResolver(routeQuerySchema),
    values: { query: initialQuery },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'query' });
  const query = normalizeRouteQuery(field.value);
  const result = useMemo(() => catalog.searchRoutes(query), [catalog, query]);
  // With large text the keypad leaves little room, so it can be put away.
  const [isKeypadHidden, setIsKeypadHidden] = useState(false);
  const isKeypadShown = !isLargeText || !isKeypadHidden;
  const errorText =
    fieldState.error &&
    (fieldState.error.type === 'max' ? t.tooLong : t.invalidCharacters);

  return (
    <Screen>
      <SearchField
        value={field.value}
        errorText={errorText}
        onChange={field.onChange}
        onFocus={() => setIsKeypadHidden(false)}
      >
        {isLargeText && (
          <IconButton
            glyph={isKeypadShown ? KeyboardOff : Keyboard}
            label={isKeypadShown ? t.hideKeypad : t.showKeypad}
            variant="plain"
            onPress={() => setIsKeypadHidden(isKeypadShown)}
          />
        )}
      </SearchField>
      <SearchResults query={query} routeGroups={result.routeGroups} />
      {isKeypadShown && (
        <SearchKeypad
          query={query}
          nextCharacters={result.nextCharacters}
          onChange={field.onChange}
        />
      )}
    </Screen>
  );
}
