import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import { getAlertColors, getRideAlert } from '../../ride-alert';
import type { Ride } from '../../ride-store';
import { activeRideMessages } from './_i18n';

interface OutcomeProps {
  readonly ride: Ride;
}

/** How the ride ended. */
export function Outcome({ ride }: OutcomeProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const alert = getRideAlert(ride, useLanguage());
  useAnnouncement(alert?.title);
  if (!alert) return null;

  const { fill, text } = getAlertColors(colors, alert.tone);
  return (
    <View accessible style={styles.outcome}>
      {!isLargeText && (
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Icon glyph={alert.glyph} size={34} color={text} />
        </View>
      )}
      <AppText
        role="heading"
        variant="cardTitle"
        maxScale={1.6}
        style={styles.text}
      >
        {alert.title}
      </AppText>
      {alert.message !== undefined && (
        <AppText color={colors.secondaryText} style={styles.text}>
          {alert.message}
        </AppText>
      )}
    </View>
  );
}

export function OutcomeFooter({ ride }: OutcomeProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const common = useMessages(commonMessages);
  return (
    <>
      {ride.status.phase === 'passed' && (
        <Button
          variant="tinted"
          label={t.findNearby}
          onPress={() => router.dismissTo(hrefs.nearby)}
        />
      )}
      <Button label={common.done} onPress={navigateBack} />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.round,
  },
  text: { textAlign: 'center' },
});
