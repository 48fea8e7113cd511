import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/core/theme/tokens';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { ArrivalTime } from '../../components/arrival-time';
import { LegBadge } from '../../components/leg-badge';
import { LegNotes } from '../../components/leg-notes';
import { ErrorLine } from '../../components/note-line';
import { describeBrokenLeg, describeLegLength } from '../../journey-labels';
import { useLegNotes } from '../../use-leg-notes';
import { getLiveTimes, type LiveLeg } from '../../use-live-legs';
import { builderMessages } from './_i18n';

interface LegCardProps {
  readonly liveLeg: LiveLeg;
  readonly isBroken: boolean;
  readonly onChangeAlightStop: () => void;
  readonly onRemove: () => void;
}

function LegTimes({ liveLeg }: Pick<LegCardProps, 'liveLeg'>): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const times = getLiveTimes(liveLeg);
  const notes = useLegNotes(liveLeg);
  return (
    <>
      <View style={styles.times}>
        <AppText variant="secondary">
          {describeLegLength(liveLeg.leg, language)}
        </AppText>
        {times && <ArrivalTime timeMs={times.alightAtMs} />}
      </View>
      <LegNotes {...notes} />
    </>
  );
}

/** One chosen leg, with the estimated time at its alight stop. */
export function LegCard({
  liveLeg,
  isBroken,
  onChangeAlightStop,
  onRemove,
}: LegCardProps): ReactNode {
  const t = useMessages(builderMessages);
  const { toDestination } = useMessages(catalogMessages);
  const language = useLanguage();
  const styles = useStyles();
  const { colors } = useTheme();
  const { leg } = liveLeg;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <LegBadge leg={leg} />
        <AppText variant="rowTitle" style={styles.destination}>
          {toDestination(leg.routeDestName[language])}
        </AppText>
      </View>
      <View style={styles.removeButton}>
        <IconButton
          variant="plain"
          glyph={X}
          label={t.removeLeg(leg.routeNumber)}
          onPress={onRemove}
        />
      </View>
      {isBroken ? (
        <View style={styles.error}>
          <ErrorLine
            text={`${describeBrokenLeg(leg, language)} ${t.removeBrokenLeg(leg.routeNumber)}`}
          />
        </View>
      ) : (
        <>
          <AppText variant="secondary" color={colors.text}>
            {`${leg.boardStop.name[language]} → ${leg.alightStop.name[language]}`}
          </AppText>
          <LegTimes liveLeg={liveLeg} />
          <Touchable onPress={onChangeAlightStop} style={styles.changeButton}>
            <AppText variant="secondary" weight={600} color={colors.accent}>
              {t.changeAlightStop}
            </AppText>
          </Touchable>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.gutter,
  },
  heading: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.sm,
    marginRight: MIN_TOUCH_SIZE - spacing.md,
    marginBottom: spacing.xs,
  },
  destination: { flexShrink: 1 },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  error: { paddingBottom: spacing.gutter },
  changeButton: {
    justifyContent: 'center',
    marginTop: -spacing.xs,
    paddingVertical: spacing.md,
  },
}));
