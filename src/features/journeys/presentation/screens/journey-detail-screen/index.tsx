import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { SheetScrollView } from '@/core/components/sheet';
import { useMessages } from '@/core/i18n/use-messages';
import { navigateBack } from '@/core/navigation/navigate-back';
import { spacing } from '@/core/theme/tokens';
import { ConnectionBanner } from '@/features/arrivals/presentation/components/connection-banner';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { MapHeader } from '@/features/map/presentation/components/map-header';
import { MapLayout } from '@/features/map/presentation/components/map-layout';

import { isLegInCatalog } from '../../../domain/journey-leg';
import { createJourneyScene } from '../../../domain/journey-scene';
import type { Journey } from '../../../domain/models';
import { JourneyNotFound } from '../../components/journey-not-found';
import { RepairBanner } from '../../components/repair-banner';
import { journeyMessages } from '../../i18n';
import { journeyHrefs } from '../../journey-hrefs';
import { useJourney, useJourneysStore } from '../../journeys-context';
import { useBrokenLeg } from '../../use-broken-leg';
import { CopyActions } from './_copy-actions';
import { DeleteButton } from './_delete-button';
import { detailMessages } from './_i18n';
import { JourneyTimeline } from './_journey-timeline';

interface JourneyDetailProps {
  readonly journey: Journey;
  readonly onStartRide: () => void;
  readonly onDelete: () => void;
}

function JourneyDetail({
  journey,
  onStartRide,
  onDelete,
}: JourneyDetailProps): ReactNode {
  const t = useMessages(detailMessages);
  const { repair, startRide } = useMessages(journeyMessages);
  const catalog = useCatalog();
  const position = useLocationStore((state) => state.position);
  const brokenLeg = useBrokenLeg(journey.legs);
  const isInCatalog = journey.legs.every((leg) => isLegInCatalog(catalog, leg));
  const scene = useMemo(
    () => createJourneyScene(catalog, journey.legs),
    [catalog, journey.legs]
  );
  const openBuilder = (): void =>
    router.navigate(journeyHrefs.edit(journey.id));

  return (
    <MapLayout
      {...scene}
      position={position}
      sheetRatio={0.6}
      controls={
        <>
          <MapHeader onBack={navigateBack} />
          <View style={styles.buttons}>
            <IconButton
              variant="floating"
              glyph={Pencil}
              label={t.edit}
              onPress={openBuilder}
            />
            <DeleteButton journeyName={journey.name} onConfirm={onDelete} />
          </View>
        </>
      }
      footer={
        brokenLeg ? (
          <Button glyph={Wrench} label={repair} onPress={openBuilder} />
        ) : (
          <Button glyph={Navigation} label={startRide} onPress={onStartRide} />
        )
      }
    >
      <SheetScrollView>
        <JourneyTimeline journey={journey}>
          <ConnectionBanner />
          {!isInCatalog && <MissingOperatorsBanner />}
          {brokenLeg && (
            <View style={styles.banner}>
              <RepairBanner brokenLeg={brokenLeg} />
            </View>
          )}
        </JourneyTimeline>
        {isInCatalog && <CopyActions journey={journey} />}
      </SheetScrollView>
    </MapLayout>
  );
}

interface JourneyDetailScreenProps {
  readonly journeyId: string;
  readonly onStartRide: (journeyId: string) => void;
}

export function JourneyDetailScreen({
  journeyId,
  onStartRide,
}: JourneyDetailScreenProps): ReactNode {
  const deleteJourney = useJourneysStore((state) => state.deleteJourney);
  // A deleted journey stays on screen until the transition has ended.
  const [deletedJourney, setDeletedJourney] = useState<Journey>();
  const journey = useJourney(journeyId) ?? deletedJourney;
  if (!journey) return <JourneyNotFound />;

  async function deleteAndLeave(): Promise<void> {
    setDeletedJourney(journey);
    const result = await deleteJourney(journeyId);
    if (result.isOk()) navigateBack();
    else setDeletedJourney(undefined);
  }

  return (
    <JourneyDetail
      journey={journey}
      onStartRide={() => onStartRide(journeyId)}
      onDelete={deleteAndLeave}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  banner: { marginBottom: spacing.md },
});
