import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { createStyles } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import type { JourneyDraft } from '../../../domain/draft';
import type { JourneyLeg } from '../../../domain/models';
import { getTransferBefore } from '../../../domain/transfer';
import { NoteLine } from '../../components/note-line';
import { describeWalk } from '../../journey-labels';
import { useLiveLegs } from '../../use-live-legs';
import { FarTransferBanner } from './_far-transfer-banner';
import { builderMessages } from './_i18n';
import { LegCard } from './_leg-card';

interface LegListProps {
  readonly draft: JourneyDraft;
  readonly brokenLegIndex: number | undefined;
  readonly onChangeAlightStop: (leg: JourneyLeg) => void;
  readonly onRemove: (legIndex: number) => void;
}

/** The draft's legs with live estimates, and the walks and the gap between. */
export function LegList({
  draft: { legs, gapIndex },
  brokenLegIndex,
  onChangeAlightStop,
  onRemove,
}: LegListProps): ReactNode {
  const t = useMessages(builderMessages);
  const language = useLanguage();
  const styles = useStyles();
  const liveLegs = useLiveLegs(legs);

  function renderLink(legIndex: number): ReactNode {
    if (legIndex === gapIndex) {
      return (
        <View style={styles.gap}>
          <AppText variant="secondary">{t.missingLeg}</AppText>
        </View>
      );
    }
    const transfer = getTransferBefore(legs, legIndex);
    if (!transfer) return null;
    return transfer.isFar ? (
      <FarTransferBanner legs={legs} legIndex={legIndex} />
    ) : (
      <View style={styles.walk}>
        <NoteLine
          glyph={Footprints}
          text={describeWalk(transfer.walkMeters, language)}
        />
      </View>
    );
  }

  return liveLegs.map((liveLeg, legIndex) => (
    <Fragment key={legIndex}>
      {renderLink(legIndex)}
      <LegCard
        // A time after the gap would leave out the missing leg.
        liveLeg={
          legIndex >= (gapIndex ?? Infinity)
            ? { ...liveLeg, estimate: { kind: 'blocked' } }
            : liveLeg
        }
        isBroken={legIndex === brokenLegIndex}
        onChangeAlightStop={() => onChangeAlightStop(liveLeg.leg)}
        onRemove={() => onRemove(legIndex)}
      />
    </Fragment>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  walk: { paddingHorizontal: spacing.lg },
  gap: {
    alignItems: 'center',
    padding: spacing.gutter,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    borderRadius: radius.card,
  },
}));
