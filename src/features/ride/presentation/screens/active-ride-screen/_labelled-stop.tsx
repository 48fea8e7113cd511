import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

interface LabelledStopProps {
  readonly label: string;
  readonly name: string;
  /** The walk to or from the stop, at a transfer. */
  readonly walkText?: string;
}

export function LabelledStop({
  label,
  name,
  walkText,
}: LabelledStopProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.stop}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="cardTitle" maxScale={1.6}>
        {name}
      </AppText>
      {walkText !== undefined && (
        <View style={styles.walk}>
          <Icon glyph={Footprints} size={18} color={colors.secondaryText} />
          <AppText variant="secondary" style={styles.walkText}>
            {walkText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { gap: spacing.xxs },
  walk: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  walkText: { flex: 1 },
});
