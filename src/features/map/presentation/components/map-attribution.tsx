import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { createStyles, useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The credit that the licence of the map data requires on every map. */
export function MapAttribution(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(COPYRIGHT_URL)}
      style={styles.target}
    >
      <View style={styles.label}>
        <AppText
          variant="caption"
          weight={400}
          color={colors.secondaryText}
          maxScale={1.2}
        >
          © OpenStreetMap
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'flex-end' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.floating,
  },
}));
