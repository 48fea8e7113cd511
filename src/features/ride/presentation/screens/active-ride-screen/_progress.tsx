import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getLegColor } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';
import { MINUTE_MS } from '@/core/time/durations';
import { formatClockTime } from '@/core/time/hong-kong-time';

import type { Ride } from '../../ride-store';
import { activeRideMessages } from './_i18n';
import { getLegStopName } from './_leg-stop-name';

/** With more segments than this, the gaps between them would fill the bar. */
const MAX_SPACED_SEGMENT_COUNT = 24;

interface ProgressProps {
  readonly ride: Ride;
}

function ProgressBar({ ride: { session, status } }: ProgressProps): ReactNode {
  const { colors } = useTheme();
  const legColor = getLegColor(colors, session.legIndex);
  const segments = status.stops.slice(1);
  const reachedCount = segments.length - status.remainingStopCount;
  const isSpaced = segments.length <= MAX_SPACED_SEGMENT_COUNT;
  return (
    <View aria-hidden style={[styles.bar, { gap: isSpaced ? spacing.xs : 1 }]}>
      {segments.map(({ stopIndex }, index) => (
        <View
          key={stopIndex}
          style={[
            styles.segment,
            { backgroundColor: index < reachedCount ? legColor : colors.track },
          ]}
        />
      ))}
    </View>
  );
}

/** The stops, distance and time that remain, and the next stop. */
export function Progress({ ride }: ProgressProps): ReactNode {
  const { session, status } = ride;
  const t = useMessages(activeRideMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const { colors, isLargeText } = useTheme();

  const count = status.remainingStopCount;
  const source = status.positionSource;
  const tagText = source && source !== 'location' ? t.sourceTags[source] : null;
  const distance = common.distance(status.remainingMeters);
  const minutes = common.minutes(
    Math.max(1, Math.round(status.remainingMinutes))
  );
  const arrivalTime = formatClockTime(
    session.updatedAtMs + status.remainingMinutes * MINUTE_MS
  );
  const spokenLabel = [
    ...(tagText === null ? [] : [tagText]),
    `${t.countPrefix} ${count} ${t.countSuffix(count)}`.trim(),
    distance,
    t.describeArrival(minutes, arrivalTime),
  ].join(', ');

  return (
    <View style={styles.progress}>
      {tagText !== null && (
        <View
          aria-hidden
          style={[styles.tag, { backgroundColor: colors.stale.fill }]}
        >
          <AppText variant="caption" color={colors.stale.text}>
            {tagText}
          </AppText>
        </View>
      )}
      <View accessible aria-label={spokenLabel} style={styles.figures}>
        <View style={styles.count}>
          {t.countPrefix !== '' && (
            <AppText variant="section" maxScale={1.4}>
              {t.countPrefix}
            </AppText>
          )}
          <AppText
            testID="remaining-stop-count"
            variant="display"
            maxScale={1.3}
            isNumeric
          >
            {count}
          </AppText>
          <AppText variant="section" maxScale={1.4} style={styles.shrinking}>
            {t.countSuffix(count)}
          </AppText>
        </View>
        <View style={isLargeText ? styles.largeRemainder : styles.remainder}>
          <AppText variant="cardTitle" maxScale={1.6}>
            {status.isApproximate ? `≈ ${distance}` : distance}
          </AppText>
          <AppText variant="secondary">
            {t.arrivalTime(minutes, arrivalTime)}
          </AppText>
        </View>
      </View>
      <ProgressBar ride={ride} />
      {count > 1 && status.nextStop && (
        <AppText variant="secondary">
          {t.nextStop}
          {'  '}
          <AppText variant="secondary" weight={600} color={colors.text}>
            {getLegStopName(status.nextStop, language)}
          </AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  count: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
  },
  tag: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
  },
  shrinking: { flexShrink: 1 },
  remainder: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: spacing.xs },
  largeRemainder: { width: '100%' },
  bar: { flexDirection: 'row' },
  segment: { flex: 1, height: 8, borderRadius: radius.round },
});
