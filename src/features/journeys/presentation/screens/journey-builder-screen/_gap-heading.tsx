import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/core/components/banner';
import type { ButtonAction } from '@/core/components/button';
import { ButtonRow } from '@/core/components/button-row';
import { SectionTitle } from '@/core/components/section-title';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';

import type { DraftGap } from '../../../domain/draft';
import { builderMessages } from './_i18n';

interface GapHeadingProps {
  readonly gap: DraftGap;
  readonly hasOptions: boolean;
  readonly onBoardElsewhere: () => void;
  /** Closes the picker without adding a leg. Omitted while there is no leg. */
  readonly onSkip?: () => void;
}

/** The heading of the leg picker. */
export function GapHeading({
  gap,
  hasOptions,
  onBoardElsewhere,
  onSkip,
}: GapHeadingProps): ReactNode {
  const t = useMessages(builderMessages);
  const stopName = gap.from.name[useLanguage()];
  const isFirstLeg = gap.legIndex === 0;
  const actions: ButtonAction[] = [];
  if (!isFirstLeg || !hasOptions) {
    actions.push({ label: t.boardElsewhere, onPress: onBoardElsewhere });
  }
  if (onSkip) actions.push({ label: t.skipLeg, onPress: onSkip });

  return (
    <View>
      <SectionTitle
        title={isFirstLeg ? t.firstBusFrom(stopName) : t.nextBusFrom(stopName)}
      />
      {!hasOptions && (
        <Banner
          tone="card"
          glyph={Signpost}
          title={t.noRoutesTitle}
          message={t.noRoutesMessage}
          actions={actions}
        />
      )}
      {hasOptions && actions.length > 0 && (
        <View style={styles.actions}>
          <ButtonRow actions={actions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { marginBottom: spacing.md } });
