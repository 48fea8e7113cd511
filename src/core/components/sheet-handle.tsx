import { useBottomSheet } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { defineMessages } from '../i18n/define-messages';
import { useMessages } from '../i18n/use-messages';
import { createStyles, useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Touchable } from './touchable';

/** The button is taller, and reaches over the top of the content. */
export const SHEET_HANDLE_HEIGHT = 28;

const handleMessages = defineMessages({
  en: { expand: 'Expand', collapse: 'Collapse' },
  'zh-Hant': { expand: '展開', collapse: '收起' },
  'zh-Hans': { expand: '展开', collapse: '收起' },
});

/** Drags the sheet, and is also a button that expands or collapses it. */
export function SheetHandle(): ReactNode {
  const t = useMessages(handleMessages);
  const { colors } = useTheme();
  const styles = useStyles();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  // The sheet's `onChange` misses a drag that ends exactly on a snap point.
  useAnimatedReaction(
    () => animatedIndex.get() > 0.5,
    (isPastMidpoint, wasPastMidpoint) => {
      if (isPastMidpoint !== wasPastMidpoint) {
        scheduleOnRN(setIsExpanded, isPastMidpoint);
      }
    }
  );
  const Chevron = isExpanded ? ChevronDown : ChevronUp;

  return (
    <View style={styles.handle}>
      <Touchable
        aria-label={isExpanded ? t.collapse : t.expand}
        aria-expanded={isExpanded}
        onPress={() => (isExpanded ? collapse() : expand())}
        style={styles.button}
      >
        <View style={styles.bar} />
        <Chevron size={16} strokeWidth={2.5} color={colors.secondaryText} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center' },
  button: { alignItems: 'center', width: 96, paddingTop: 7 },
  bar: {
    width: 36,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.secondaryText,
    opacity: 0.35,
  },
}));
