import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { catalogMessages } from '@/features/catalog/presentation/i18n';
import type { JourneyLeg } from '@/features/journeys/domain/models';
import { LegBadge } from '@/features/journeys/presentation/components/leg-badge';

import { activeRideMessages } from './_i18n';

interface LegHeaderProps {
  readonly leg: JourneyLeg;
  readonly legCount: number;
}

export function LegHeader({ leg, legCount }: LegHeaderProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const { toDestination } = useMessages(catalogMessages);
  const language = useLanguage();
  const { isLargeText } = useTheme();
  const destination = (
    <AppText
      variant="rowTitle"
      maxScale={1.4}
      style={isLargeText ? styles.ownLine : styles.inline}
    >
      {toDestination(leg.routeDestName[language])}
    </AppText>
  );
  return (
    <View accessible role="heading" style={styles.header}>
      <LegBadge leg={leg} />
      {!isLargeText && destination}
      {legCount > 1 && (
        <AppText variant="secondary" maxScale={1.4}>
          {t.legPosition(leg.index + 1, legCount)}
        </AppText>
      )}
      {isLargeText && destination}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  inline: { flex: 1 },
  ownLine: { width: '100%' },
});
