import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Split from 'lucide-react-native/icons/split';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ChoiceDialog } from '@/core/components/choice-dialog';
import { IconButton } from '@/core/components/icon-button';
import { SegmentedControl } from '@/core/components/segmented-control';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import {
  REGULAR_SERVICE_TYPE,
  type Route,
  type RouteGroup,
} from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { formatRouteDestination } from '@/features/catalog/presentation/catalog-labels';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { routeDetailMessages } from '../../i18n';
import { describeService } from '../../route-labels';

interface RouteChoicesProps {
  readonly route: Route;
  readonly routeGroup: RouteGroup;
}

function showRoute(routeId: string): void {
  router.setParams({ routeId, stopIndex: undefined });
}

/** Both directions side by side, or at large text the current one and a swap. */
function DirectionToggle({ route, routeGroup }: RouteChoicesProps): ReactNode {
  const t = useMessages(routeDetailMessages);
  const { toDestination } = useMessages(catalogMessages);
  const language = useLanguage();
  const { isLargeText } = useTheme();
  const opposite = useCatalog().getOppositeRouteGroup(route.id)?.primaryRoute;
  const getLabel = (each: Route): string =>
    toDestination(formatRouteDestination(each, language));

  if (opposite && !isLargeText) {
    const { direction, id } = routeGroup.primaryRoute;
    // A feed can list both directions as outbound.
    const isFirst =
      direction === opposite.direction ? id < opposite.id : direction === 'out';
    const routes = isFirst ? [route, opposite] : [opposite, route];
    return (
      <View style={styles.direction}>
        <SegmentedControl
          label={t.direction}
          options={routes.map((each) => ({
            value: each.id,
            label: getLabel(each),
          }))}
          value={route.id}
          onChange={showRoute}
        />
      </View>
    );
  }
  return (
    <>
      <AppText variant="rowTitle" maxScale={1.3} style={styles.destination}>
        {getLabel(route)}
      </AppText>
      {opposite && (
        <IconButton
          glyph={ArrowLeftRight}
          label={getLabel(opposite)}
          onPress={() => showRoute(opposite.id)}
        />
      )}
    </>
  );
}

/** The direction toggle, and the choice among a route's stop lists. */
export function RouteChoices({
  route,
  routeGroup,
}: RouteChoicesProps): ReactNode {
  const t = useMessages(routeDetailMessages);
  const common = useMessages(commonMessages);
  const { operators } = useMessages(catalogMessages);
  const language = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);

  const createOption = (variant: Route) => ({
    value: variant.id,
    title: `${variant.originName[language]} → ${variant.destName[language]}`,
    detail: [
      operators[variant.operatorId],
      describeService(variant, language),
      common.stops(variant.stopIds.length),
    ].join(' · '),
  });

  return (
    <View style={styles.choices}>
      <View style={styles.row}>
        <DirectionToggle route={route} routeGroup={routeGroup} />
        {routeGroup.routes.length > 1 && (
          <IconButton
            glyph={Split}
            label={t.services}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      {route.serviceType !== REGULAR_SERVICE_TYPE && (
        <AppText variant="secondary" maxScale={1.3} style={styles.service}>
          {describeService(route, language)}
        </AppText>
      )}
      {isChoosing && (
        <ChoiceDialog
          title={t.services}
          options={routeGroup.routes.map(createOption)}
          value={route.id}
          onChange={showRoute}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  direction: { flex: 1 },
  destination: { flex: 1, paddingHorizontal: spacing.xs },
  service: { paddingHorizontal: spacing.xs },
});
