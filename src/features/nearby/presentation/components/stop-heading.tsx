import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import type { NearbyStop } from '../../domain/find-nearby';

export function StopHeading({
  stop,
}: {
  readonly stop: NearbyStop;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const common = useMessages(commonMessages);
  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="rowTitle" weight={700} style={styles.name}>
        {stop.stopGroup.name[language]}
      </AppText>
      <View style={styles.distance}>
        <Icon glyph={Footprints} size={15} color={colors.secondaryText} />
        <AppText variant="secondary">
          {common.distance(stop.distanceMeters)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  heading: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gutter,
  },
  name: isLargeText ? {} : { flex: 1 },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
