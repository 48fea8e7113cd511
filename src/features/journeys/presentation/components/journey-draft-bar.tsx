import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { spacing } from '@/core/theme/tokens';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { getStopName } from '@/features/catalog/presentation/catalog-labels';

import { draftMessages } from '../i18n';
import { journeyHrefs } from '../journey-hrefs';
import { useDraftStore } from '../journeys-context';
import { DiscardDialog } from './discard-dialog';
import { FooterBar } from './footer-bar';
import { LegSequence } from './leg-sequence';

/** A longer summary scrolls, so that the stop list keeps most of the screen. */
const MAX_SUMMARY_HEIGHT = 96;

/** Shows the draft below Route Detail. Renders nothing until it has a route. */
export function JourneyDraftBar(): ReactNode {
  const t = useMessages(draftMessages);
  const language = useLanguage();
  const catalog = useCatalog();
  const { draft, clear } = useDraftStore((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);

  const { boardVisit, legs } = draft;
  const boardedRoute = boardVisit && catalog.getRoute(boardVisit.routeId);
  if (!boardedRoute && legs.length === 0) return null;

  const routeNumbers = legs.map(({ routeNumber }) => routeNumber);
  if (boardedRoute) {
    routeNumbers.splice(draft.gapIndex ?? legs.length, 0, boardedRoute.number);
  }
  const caption = boardedRoute
    ? t.boardingAt(getStopName(catalog.getStop(boardVisit.stopId), language))
    : t.newJourney;

  function discardDraft(): void {
    setIsConfirming(false);
    void clear();
  }

  return (
    <FooterBar>
      <View style={styles.row}>
        <ScrollView style={styles.summary}>
          <LegSequence
            legs={routeNumbers.map((routeNumber, index) => ({
              routeNumber,
              index,
            }))}
            caption={caption}
          />
        </ScrollView>
        <IconButton
          variant="track"
          glyph={X}
          label={t.discardDraft}
          onPress={legs.length > 0 ? () => setIsConfirming(true) : discardDraft}
        />
      </View>
      <Button
        isCompact
        label={boardedRoute ? t.chooseAlightStop : t.continueDraft}
        onPress={() =>
          router.navigate(
            boardedRoute ? journeyHrefs.draftStep('alight') : hrefs.newJourney
          )
        }
      />
      {isConfirming && (
        <DiscardDialog
          onDiscard={discardDraft}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, maxHeight: MAX_SUMMARY_HEIGHT },
});
