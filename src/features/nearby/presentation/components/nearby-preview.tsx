import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import type { VisibleIndexes } from '@/core/react/visible-indexes';
import { compareServiceStates } from '@/features/arrivals/domain/stop-routes';
import { ArrivalRow } from '@/features/arrivals/presentation/components/arrival-row';
import { useLocationStore } from '@/features/location/presentation/location-context';

import { nearbyMessages } from '../i18n';
import { useNearby } from '../use-nearby';
import { NearbyEmptyState } from './nearby-empty-state';

const PREVIEW_ROW_COUNT = 3;

interface NearbyPreviewProps {
  readonly visibleIndexes: VisibleIndexes;
  /** The preview's index in the list that holds it. */
  readonly index: number;
}

/** The nearest routes that run now, as a section of Home. */
export function NearbyPreview(visibility: NearbyPreviewProps): ReactNode {
  const t = useMessages(nearbyMessages);
  const language = useLanguage();
  const nearby = useNearby();
  const isPicked = useLocationStore((state) => state.pickedPoint !== null);
  const rows = (nearby?.stops ?? [])
    .flatMap(({ stopGroup, stopRoutes }) =>
      stopRoutes.map((stopRoute) => ({ stopGroup, stopRoute }))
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
          {rows.map(({ stopGroup, stopRoute }, rowIndex) => (
            <Fragment key={stopRoute.route.id}>
              {rowIndex > 0 && <Divider />}
              <ArrivalRow
                stopRoute={stopRoute}
                stopName={stopGroup.name[language]}
                {...visibility}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </View>
  );
}
