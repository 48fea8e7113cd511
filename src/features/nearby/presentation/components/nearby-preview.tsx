import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import type { VisibleIndexes } from '@/core/react/visible-indexes';
import { compareServiceStates } from '@/features/arrivals/domain/stop-routes';
import { ArrivalRow } from '@/features/arrivals/presentation/components/arrival-row';
import { useLocationStore } from '@/features/location/presentation/location-context';

import { nearbyMessages } from '../i18n';
import { useNearby } from '../use-nearby';
import { NearbyEmptyState } from './nearby-empty-state';
import { StopHeading } from './stop-heading';

const PREVIEW_ROW_COUNT = 3;

interface NearbyPreviewProps {
  readonly visibleIndexes: VisibleIndexes;
  /** The preview's index in the list that holds it. */
  readonly index: number;
}

/** The nearest routes that run now, as a section of Home. */
export function NearbyPreview(visibility: NearbyPreviewProps): ReactNode {
  const t = useMessages(nearbyMessages);
  const nearby = useNearby();
  const isPicked = useLocationStore((state) => state.pickedPoint !== null);
  const rows = (nearby?.stops ?? [])
    .flatMap((stop) =>
      stop.stopRoutes.map((stopRoute) => ({ stop, stopRoute }))
    )
    .sort((first, second) =>
      compareServiceStates(first.stopRoute, second.stopRoute)
    )
    .slice(0, PREVIEW_ROW_COUNT);
  const seeAllAction = {
    label: t.seeAll,
    onPress: () => router.navigate(hrefs.nearby),
  };

  return (
    <View>
      <SectionTitle
        title={isPicked ? t.pickedTitle : t.title}
        action={nearby === null ? undefined : seeAllAction}
      />
      {rows.length === 0 ? (
        <NearbyEmptyState nearby={nearby} />
      ) : (
        <Card>
          {rows.map(({ stop, stopRoute }, rowIndex) => (
            <Fragment key={stopRoute.route.id}>
              {stop !== rows[rowIndex - 1]?.stop && (
                <>
                  {rowIndex > 0 && <Divider />}
                  <StopHeading stop={stop} />
                </>
              )}
              <Divider />
              <ArrivalRow stopRoute={stopRoute} {...visibility} />
            </Fragment>
          ))}
        </Card>
      )}
    </View>
  );
}
