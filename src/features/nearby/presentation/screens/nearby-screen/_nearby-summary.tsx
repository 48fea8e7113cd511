import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ButtonRow } from '@/core/components/button-row';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { useLocationStore } from '@/features/location/presentation/location-context';

import { nearbyMessages } from '../../i18n';

/** Says what the list is measured from, with the way back from a picked point. */
export function NearbySummary({
  radiusMeters,
}: {
  readonly radiusMeters: number;
}): ReactNode {
  const t = useMessages(nearbyMessages);
  const radius = useMessages(commonMessages).distance(radiusMeters);
  const isPicked = useLocationStore((state) => state.pickedPoint !== null);
  const hasPermission = useLocationStore(
    (state) => state.permission === 'granted'
  );
  const setPickedPoint = useLocationStore((state) => state.setPickedPoint);
  const requestPermission = useLocationStore(
    (state) => state.requestPermission
  );

  function resetPickedPoint(): void {
    void setPickedPoint(null);
    if (!hasPermission) void requestPermission();
  }

  return (
    <View style={styles.summary}>
      <AppText variant="secondary" style={styles.text}>
        {isPicked ? t.aroundPickedPoint(radius) : t.aroundYou(radius)}
      </AppText>
      {isPicked && (
        <ButtonRow
          actions={[
            {
              label: t.useMyLocation,
              glyph: LocateFixed,
              onPress: resetPickedPoint,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.md },
  text: { paddingHorizontal: spacing.xs },
});
