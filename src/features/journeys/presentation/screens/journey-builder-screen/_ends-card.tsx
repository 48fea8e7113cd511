import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card, Divider } from '@/core/components/card';
import { type Glyph, Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getLegColor } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import {
  getDestination,
  getOrigin,
  type JourneyDraft,
} from '../../../domain/draft';
import type { PickedStop } from '../../../domain/models';
import { builderMessages } from './_i18n';
import type { StopTarget } from './_steps';

interface EndRowProps {
  readonly glyph: Glyph;
  readonly color: string;
  readonly label: string;
  readonly stop: PickedStop | null;
  readonly onPress: () => void;
}

function EndRow({
  glyph,
  color,
  label,
  stop,
  onPress,
}: EndRowProps): ReactNode {
  const t = useMessages(builderMessages);
  const language = useLanguage();
  const { colors, isLargeText } = useTheme();
  const value = stop?.name[language] ?? t.chooseStop;
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <Icon glyph={glyph} color={color} />}
      <View style={styles.text}>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="rowTitle" color={stop ? undefined : colors.accent}>
          {value}
        </AppText>
      </View>
      <Icon glyph={ChevronRight} color={colors.secondaryText} />
    </Touchable>
  );
}

interface EndsCardProps {
  readonly draft: JourneyDraft;
  readonly onPickStop: (target: StopTarget) => void;
}

/** The journey's origin and destination. */
export function EndsCard({ draft, onPickStop }: EndsCardProps): ReactNode {
  const t = useMessages(builderMessages);
  const { colors } = useTheme();
  const lastLegIndex = draft.legs.length - (draft.gapIndex === null ? 1 : 0);
  return (
    <Card>
      <EndRow
        glyph={CircleDot}
        color={getLegColor(colors, 0)}
        label={t.from}
        stop={getOrigin(draft)}
        onPress={() => onPickStop('origin')}
      />
      <Divider />
      <EndRow
        glyph={MapPin}
        color={getLegColor(colors, lastLegIndex)}
        label={t.to}
        stop={getDestination(draft)}
        onPress={() => onPickStop('destination')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
