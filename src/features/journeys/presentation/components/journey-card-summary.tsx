import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { spacing } from '@/core/theme/tokens';
import { formatClockTime } from '@/core/time/hong-kong-time';

import type { Journey } from '../../domain/models';
import { journeyMessages } from '../i18n';
import { ArrivalTime } from './arrival-time';
import { LegSequence } from './leg-sequence';

interface JourneyCardSummaryProps {
  readonly journey: Journey;
  readonly arrivalMs: number | null;
  /** What `children` show, for the screen reader. */
  readonly spokenStatus: string;
  readonly children: ReactNode;
}

/** The part of a journey's card that opens the journey. */
export function JourneyCardSummary({
  journey,
  arrivalMs,
  spokenStatus,
  children,
}: JourneyCardSummaryProps): ReactNode {
  const t = useMessages(journeyMessages);
  const language = useLanguage();
  const caption = t.fromStop(journey.legs[0]?.boardStop.name[language] ?? '');
  const spokenParts = [
    journey.name,
    ...journey.legs.map(({ routeNumber }) => routeNumber),
    caption,
    spokenStatus,
    arrivalMs !== null && `${t.arriveAbout} ${formatClockTime(arrivalMs)}`,
  ];
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(hrefs.journey(journey.id))}
      style={styles.summary}
    >
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.name}>
          {journey.name}
        </AppText>
        {arrivalMs !== null && <ArrivalTime timeMs={arrivalMs} />}
      </View>
      <LegSequence legs={journey.legs} caption={caption} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { maxWidth: '100%' },
});
