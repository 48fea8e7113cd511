import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import type { Result } from 'neverthrow';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { Screen, SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { ConnectionBanner } from '@/features/arrivals/presentation/components/connection-banner';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';

import {
  addLeg,
  type DraftError,
  extendDraft,
  getGap,
  type JourneyDraft,
  removeLeg,
  setGap,
} from '../../../domain/draft';
import { type JourneyLeg, MAX_LEG_COUNT } from '../../../domain/models';
import {
  type LegOption,
  rankLegOptions,
} from '../../../domain/ranking/rank-leg-options';
import { FooterBar } from '../../components/footer-bar';
import { ErrorLine } from '../../components/note-line';
import { RepairBanner } from '../../components/repair-banner';
import { draftMessages } from '../../i18n';
import { useBrokenLeg } from '../../use-broken-leg';
import { EndsCard } from './_ends-card';
import { GapHeading } from './_gap-heading';
import { builderMessages } from './_i18n';
import { LegList } from './_leg-list';
import { LegOptionRow } from './_leg-option-row';
import {
  type BuilderStep,
  createAlightStep,
  createStopStep,
  NAME_STEP,
} from './_steps';

interface LegsStepProps {
  readonly title: string;
  readonly draft: JourneyDraft;
  /** The leg that a repair has taken out, until the rider replaces it. */
  readonly removedLeg?: JourneyLeg;
  readonly onChange: (draft: JourneyDraft) => void;
  readonly onOpenStep: (step: BuilderStep) => void;
  readonly onBack: () => void;
}

/** The builder's main step: both ends, the chosen legs and the leg picker. */
export function LegsStep({
  title,
  draft,
  removedLeg,
  onChange,
  onOpenStep,
  onBack,
}: LegsStepProps): ReactNode {
  const t = useMessages(builderMessages);
  const { errors } = useMessages(draftMessages);
  const catalog = useCatalog();
  const brokenLeg = useBrokenLeg(draft.legs);
  const [errorText, setErrorText] = useState<string | null>(null);

  const { legs } = draft;
  const isFull = legs.length >= MAX_LEG_COUNT;
  const gap = useMemo(() => (isFull ? null : getGap(draft)), [draft, isFull]);
  const options = useMemo(
    () =>
      gap
        ? rankLegOptions(catalog, {
            ...gap,
            previousRouteId: legs[gap.legIndex - 1]?.routeId,
          })
        : [],
    [catalog, gap, legs]
  );

  function changeDraft(changedDraft: JourneyDraft): void {
    setErrorText(null);
    onChange(changedDraft);
  }

  function applyResult(result: Result<JourneyDraft, DraftError>): void {
    result.match(changeDraft, (error) => setErrorText(errors[error]));
  }

  function chooseOption(option: LegOption): void {
    const { routeId, boardStopIndex, alightStopIndex } = option;
    if (alightStopIndex === null) {
      onOpenStep({ kind: 'alight', routeId, boardStopIndex });
    } else {
      applyResult(addLeg(catalog, draft, { ...option, alightStopIndex }));
    }
  }

  function openNameStep(): void {
    if (legs.length === 0) setErrorText(t.noLegs);
    else if (brokenLeg) setErrorText(t.removeBrokenLeg(brokenLeg.routeNumber));
    else onOpenStep(NAME_STEP);
  }

  const header = (
    <View>
      <ConnectionBanner />
      <MissingOperatorsBanner />
      <View style={styles.cards}>
        {removedLeg && <RepairBanner brokenLeg={removedLeg} />}
        <EndsCard
          draft={draft}
          onPickStop={(target) => onOpenStep(createStopStep(target))}
        />
        <LegList
          draft={draft}
          brokenLegIndex={brokenLeg?.index}
          onChangeAlightStop={(leg) => onOpenStep(createAlightStep(leg))}
          onRemove={(legIndex) => changeDraft(removeLeg(draft, legIndex))}
        />
        {!gap && legs.length === 0 && (
          <Banner
            glyph={RouteIcon}
            title={t.introTitle}
            message={t.introMessage}
          />
        )}
        {!gap && legs.length > 0 && (
          <Button
            isCompact
            variant="tinted"
            glyph={Plus}
            label={t.addLeg}
            onPress={() => applyResult(extendDraft(draft))}
          />
        )}
      </View>
      {gap && (
        <GapHeading
          gap={gap}
          hasOptions={options.length > 0}
          onBoardElsewhere={() => onOpenStep(createStopStep('gapStart'))}
          onSkip={
            legs.length > 0 ? () => changeDraft(setGap(draft, null)) : undefined
          }
        />
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <FlashList
        // Each added or removed leg returns the list to its top.
        key={legs.length}
        data={options}
        keyExtractor={({ routeId }) => routeId}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === options.length - 1}
          >
            <LegOptionRow option={item} onPress={() => chooseOption(item)} />
          </CardSegment>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={header}
      />
      <FooterBar>
        {errorText !== null && <ErrorLine text={errorText} />}
        <Button label={t.saveJourney} onPress={openNameStep} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, marginBottom: spacing.xs },
});
