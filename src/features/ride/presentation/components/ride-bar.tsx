import { router } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import type { Language } from '@/core/i18n/language';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { rideMessages } from '../i18n';
import { WRITTEN_PHRASEBOOKS } from '../prompts/phrasebooks';
import { getAlertColors, getRideAlert, type RideAlert } from '../ride-alert';
import { useRideStore } from '../ride-context';
import type { Ride } from '../ride-store';

function formatProgress({ session, status }: Ride, language: Language): string {
  const t = rideMessages[language];
  const { routeNumber } = status.leg;
  if (status.phase === 'transfer') return t.changeTo(routeNumber);
  if (status.phase === 'waiting') {
    return session.journeyId === null
      ? `${routeNumber} · ${t.findingBus}`
      : t.waitingFor(routeNumber);
  }
  const { stopsToGo } = WRITTEN_PHRASEBOOKS[language];
  const estimateMark = status.positionSource === 'location' ? '' : '≈ ';
  return `${routeNumber} · ${estimateMark}${stopsToGo(status.remainingStopCount)}`;
}

function getBarContent(ride: Ride, language: Language): RideAlert {
  return (
    getRideAlert(ride, language) ?? {
      tone: 'neutral',
      glyph: Bus,
      title: formatProgress(ride, language),
    }
  );
}

/** One line about the ride, which leads back to Active Ride. */
export function RideBar(): ReactNode {
  const t = useMessages(rideMessages);
  const language = useLanguage();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const content = useRideStore(
    useShallow(({ ride }) => ride && getBarContent(ride, language))
  );
  if (!content) return null;

  const { fill, text } = getAlertColors(colors, content.tone);
  return (
    <View style={{ paddingTop: top, backgroundColor: fill }}>
      <Touchable
        testID="ride-bar"
        accessibilityHint={t.openRide}
        onPress={() => router.navigate(hrefs.ride)}
        style={styles.bar}
      >
        <Icon glyph={content.glyph} color={text} />
        <AppText
          variant="rowTitle"
          maxScale={1.5}
          color={text}
          style={styles.title}
        >
          {content.title}
        </AppText>
        <Icon glyph={ChevronRight} color={text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
