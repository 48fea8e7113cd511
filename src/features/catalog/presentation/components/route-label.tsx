import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import type { OperatorId, RouteGroup } from '../../domain/models';
import { catalogMessages } from '../i18n';
import { OPERATOR_COLORS } from '../operator-colors';

/** Fits a four-character number, so that destinations line up. */
const COLUMN_WIDTH = 66;
const MAX_TITLE_SCALE = 1.15;

interface RouteLabelProps {
  readonly routeGroup: RouteGroup;
  /** A larger number with the badges beside it, for a screen's header. */
  readonly isTitle?: boolean;
}

/** A route's number, which never shrinks, and its operators' badges. */
export function RouteLabel({
  routeGroup,
  isTitle = false,
}: RouteLabelProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const t = useMessages(catalogMessages);
  const maxScale = isTitle ? MAX_TITLE_SCALE : undefined;

  function renderBadge(operatorId: OperatorId): ReactNode {
    const { fill, text } = OPERATOR_COLORS[operatorId];
    return (
      <View key={operatorId} style={[styles.badge, { backgroundColor: fill }]}>
        <AppText variant="caption" color={text} maxScale={maxScale}>
          {t.operators[operatorId]}
        </AppText>
      </View>
    );
  }

  return (
    <View style={isTitle || isLargeText ? styles.row : styles.column}>
      <AppText
        testID="route-number"
        role={isTitle ? 'heading' : undefined}
        variant={isTitle ? 'screenTitle' : 'routeNumber'}
        isNumeric
        maxScale={maxScale}
        style={styles.number}
      >
        {routeGroup.primaryRoute.number}
      </AppText>
      <View style={styles.badges}>
        {routeGroup.operatorIds.map(renderBadge)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  column: {
    minWidth: COLUMN_WIDTH * fontScale,
    alignItems: 'flex-start',
    gap: spacing.xxs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  number: { fontVariant: ['proportional-nums'] },
  badges: { alignItems: 'flex-start', gap: spacing.xxs },
  badge: { paddingHorizontal: 6, borderRadius: radius.badge },
}));
