import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Skeleton } from '@/core/components/skeleton';
import { useLanguage } from '@/core/i18n/use-messages';
import type { ColorPair, Colors } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { useClock } from '@/core/time/use-clock';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import {
  getRemainingSeconds,
  getUrgency,
  isStale,
  splitRemainingSeconds,
  type Urgency,
} from '../../domain/countdown';
import type { Eta } from '../../domain/models';
import { describeEta } from '../arrival-labels';
import { arrivalsMessages } from '../i18n';

const CHIP_METRICS = {
  large: { height: 50, width: 108, radius: 14, minuteSize: 32, unitSize: 19 },
  medium: { height: 38, width: 88, radius: 12, minuteSize: 22, unitSize: 15 },
  small: { height: 30, width: 72, radius: 10, minuteSize: 17, unitSize: 13 },
} as const;

export type ChipSize = keyof typeof CHIP_METRICS;

interface CountdownChipProps {
  readonly eta: Eta;
  readonly size?: ChipSize;
  /** For a chip outside a row whose own label speaks the time. */
  readonly isSpoken?: boolean;
}

function getChipColors(
  colors: Colors,
  tone: Urgency | 'stale',
  { isScheduled }: Eta
): ColorPair {
  const pair = colors[tone];
  if (!isScheduled) return pair;
  return {
    fill: 'transparent',
    text: tone === 'imminent' ? pair.fill : pair.text,
  };
}

/** The time until one arrival. It is the only part of a row that ticks. */
export function CountdownChip({
  eta,
  size = 'medium',
  isSpoken = false,
}: CountdownChipProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const language = useLanguage();
  const t = arrivalsMessages[language];
  const settings = useSettingsStore((state) => state.settings);
  const nowMs = useClock((tickMs) => tickMs);

  const remainingSeconds = getRemainingSeconds(eta.arrivalAt, nowMs);
  const { minutes, seconds } = splitRemainingSeconds(remainingSeconds);
  const tone = isStale(eta.fetchedAt, nowMs)
    ? 'stale'
    : getUrgency(remainingSeconds, settings);
  const { fill, text } = getChipColors(colors, tone, eta);
  const { height, width, radius, minuteSize, unitSize } = CHIP_METRICS[size];

  const renderText = (fontSize: number, content: ReactNode): ReactNode => (
    <AppText
      weight={fontSize === unitSize ? 600 : 700}
      color={text}
      style={[
        styles.text,
        {
          fontSize: fontSize * fontScale,
          lineHeight: minuteSize * fontScale * 1.2,
        },
      ]}
    >
      {content}
    </AppText>
  );

  return (
    <View
      testID="countdown-chip"
      accessible={isSpoken}
      role="timer"
      aria-label={describeEta(eta, { nowMs, language, settings })}
      style={[
        styles.chip,
        {
          minHeight: height,
          minWidth: width,
          paddingHorizontal: radius - spacing.xs,
          borderRadius: radius,
          backgroundColor: fill,
          borderColor: eta.isScheduled ? text : fill,
        },
      ]}
    >
      {eta.isScheduled && <Icon glyph={Clock} size={unitSize} color={text} />}
      {remainingSeconds <= 0
        ? renderText(unitSize + 2, t.arriving)
        : renderText(
            minuteSize,
            <>
              {minutes}
              {renderText(
                unitSize,
                `${t.minuteUnit}${String(seconds).padStart(2, '0')}${t.secondUnit}`
              )}
            </>
          )}
    </View>
  );
}

/** Reserves a chip's space while its times load. */
export function ChipSkeleton({
  size = 'medium',
}: Pick<CountdownChipProps, 'size'>): ReactNode {
  const { width, height } = CHIP_METRICS[size];
  return <Skeleton width={width} height={height} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
  },
  text: { fontVariant: ['tabular-nums'] },
});
