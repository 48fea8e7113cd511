import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { AppTextInput } from '@/core/components/app-text-input';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { searchMessages } from '../../i18n';

interface SearchFieldProps {
  readonly value: string;
  readonly errorText: string | undefined;
  readonly onChange: (value: string) => void;
  readonly onFocus: () => void;
  /** A button at the trailing edge. */
  readonly children: ReactNode;
}

/** Takes pasted text and a hardware keyboard; the keypad replaces the soft one. */
export function SearchField({
  value,
  errorText,
  onChange,
  onFocus,
  children,
}: SearchFieldProps): ReactNode {
  const t = useMessages(searchMessages);
  const { colors, isLargeText } = useTheme();
  const placeholderVariant = isLargeText ? 'caption' : 'rowTitle';
  useAnnouncement(errorText);
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Card style={styles.field}>
        <Icon glyph={Search} color={colors.secondaryText} />
        <AppTextInput
          testID="route-search-input"
          aria-label={t.routeNumber}
          placeholder={t.routeNumber}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          showSoftInputOnFocus={false}
          autoCapitalize="characters"
          variant={value === '' ? placeholderVariant : 'routeNumber'}
          weight={value === '' ? 400 : 700}
        />
        {value !== '' && (
          <IconButton
            glyph={CircleX}
            label={t.clearQuery}
            variant="plain"
            onPress={() => onChange('')}
          />
        )}
        {children}
      </Card>
      {errorText !== undefined && (
        <AppText role="alert" variant="secondary" color={colors.danger}>
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
}));
