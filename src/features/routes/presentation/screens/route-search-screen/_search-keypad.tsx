import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { CARD_SHADOW, radius, spacing } from '@/core/theme/tokens';

import { searchMessages } from '../../i18n';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_GAP = 6;
const DIGIT_KEY_HEIGHT = 54;
/** Up to this many letters line up with the digits; more have to scroll. */
const FITTING_LETTER_COUNT = 8;

interface SearchKeypadProps {
  readonly query: string;
  readonly nextCharacters: readonly string[];
  readonly onChange: (query: string) => void;
}

/** Every digit, and only the letters that can follow the query. */
export function SearchKeypad({
  query,
  nextCharacters,
  onChange,
}: SearchKeypadProps): ReactNode {
  const t = useMessages(searchMessages);
  const { colors } = useTheme();
  const { haptics } = useCore();
  const styles = useStyles();
  const letters = nextCharacters.filter((character) => /[A-Z]/.test(character));
  // Shorter keys leave a fifth row partly in view, which shows that it scrolls.
  const letterStyle = [
    styles.letter,
    letters.length <= FITTING_LETTER_COUNT && styles.tall,
  ];

  function changeQuery(nextQuery: string): void {
    void haptics.playSelection();
    onChange(nextQuery);
  }

  function renderKey(character: string): ReactNode {
    const isLetter = letters.includes(character);
    return (
      <Touchable
        key={character}
        onPress={() => changeQuery(query + character)}
        style={[
          styles.key,
          styles.raised,
          isLetter ? letterStyle : styles.wide,
        ]}
      >
        <AppText
          variant="routeNumber"
          weight={600}
          isNumeric
          maxScale={1.5}
          color={isLetter ? colors.accent : colors.text}
        >
          {character}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits} style={styles.row}>
            {[...digits].map(renderKey)}
          </View>
        ))}
        <View style={styles.row}>
          <Touchable
            onPress={() => changeQuery('')}
            style={[styles.key, styles.wide]}
          >
            <AppText variant="rowTitle" maxScale={1.15}>
              {t.clear}
            </AppText>
          </Touchable>
          {renderKey('0')}
          <Touchable
            aria-label={t.deleteCharacter}
            onPress={() => changeQuery([...query].slice(0, -1).join(''))}
            style={[styles.key, styles.wide]}
          >
            <Icon glyph={Delete} size={24} />
          </Touchable>
        </View>
      </View>
      <View style={styles.letters}>
        <ScrollView
          key={query}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={styles.letterScroll}
          contentContainerStyle={styles.letterGrid}
        >
          {letters.map(renderKey)}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  keypad: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 10,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: isDark ? colors.card : colors.track,
  },
  digits: { flex: 5, gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP, minHeight: DIGIT_KEY_HEIGHT },
  letters: { flex: 3 },
  letterScroll: { position: 'absolute', inset: 0 },
  letterGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  raised: {
    backgroundColor: isDark ? colors.track : colors.card,
    boxShadow: CARD_SHADOW,
  },
  wide: { flex: 1 },
  letter: { width: '47%' },
  tall: { minHeight: DIGIT_KEY_HEIGHT },
}));
