import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { getDistanceMeters } from '@/core/geo/coordinates';
import { getWalkingMinutes } from '@/core/geo/walking';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { ConnectionBanner } from '@/features/arrivals/presentation/components/connection-banner';
import type { StopGroup } from '@/features/catalog/domain/models';
import { useLocationStore } from '@/features/location/presentation/location-context';

import { isWithinMap } from '../../../domain/map-camera';
import { mapMessages } from '../../i18n';

const MAX_WALK_METERS = 2_000;

interface StopHeaderProps {
  readonly stopGroup: StopGroup;
  readonly onClose: () => void;
}

function StopDistance({
  stopGroup,
}: Pick<StopHeaderProps, 'stopGroup'>): ReactNode {
  const t = useMessages(mapMessages);
  const common = useMessages(commonMessages);
  const position = useLocationStore((state) => state.position);
  if (position === null || !isWithinMap(position)) return null;

  const distanceMeters = getDistanceMeters(position, stopGroup);
  const minutes = Math.max(1, Math.round(getWalkingMinutes(distanceMeters)));
  return (
    <AppText variant="secondary" maxScale={1.4}>
      {common.distance(distanceMeters)}
      {distanceMeters <= MAX_WALK_METERS && ` · ${t.walkTime(minutes)}`}
    </AppText>
  );
}

export function StopHeader({ stopGroup, onClose }: StopHeaderProps): ReactNode {
  const common = useMessages(commonMessages);
  const language = useLanguage();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="cardTitle" maxScale={1.3}>
            {stopGroup.name[language]}
          </AppText>
          <StopDistance stopGroup={stopGroup} />
        </View>
        <IconButton
          variant="track"
          glyph={X}
          label={common.close}
          onPress={onClose}
        />
      </View>
      <ConnectionBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1, alignSelf: 'center' },
});
