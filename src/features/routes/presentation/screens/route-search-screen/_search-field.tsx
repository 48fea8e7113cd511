import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { MAX_FONT_SCALE, spacing } from '@/core/theme/tokens';
import { FONT_FAMILIES, TEXT_TOKENS } from '@/core/theme/typography';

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
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Card style={styles.field}>
        <Icon glyph={Search} color={colors.secondaryText} />
        <TextInput
          testID="route-search-input"
          aria-label={t.routeNumber}
          placeholder={t.routeNumber}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          showSoftInputOnFocus={false}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, value === '' && styles.placeholder]}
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

const useStyles = createStyles(({ colors, isLargeText }) => ({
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingVertical: spacing.xs,
    color: colors.text,
    fontFamily: FONT_FAMILIES[700],
    fontSize: TEXT_TOKENS.routeNumber.fontSize,
  },
  placeholder: {
    fontFamily: FONT_FAMILIES[400],
    fontSize: TEXT_TOKENS[isLargeText ? 'caption' : 'rowTitle'].fontSize,
  },
}));
