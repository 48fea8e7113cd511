import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { createStyles } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import type { RouteGroup } from '../../domain/models';
import { RouteLabel } from './route-label';

interface RouteRowProps {
  readonly routeGroup: RouteGroup;
  /** The one label that the screen reader speaks for the whole row. */
  readonly spokenLabel: string;
  readonly onPress: () => void;
  /** The lines of text beside the number. */
  readonly children: ReactNode;
  /** A chip or an icon at the trailing edge; below the text when it is large. */
  readonly trailing?: ReactNode;
}

/** The layout of every list row that stands for a route. */
export function RouteRow({
  routeGroup,
  spokenLabel,
  onPress,
  children,
  trailing,
}: RouteRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      <RouteLabel routeGroup={routeGroup} />
      <View style={styles.text}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText, isNarrow }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: isLargeText ? spacing.xs : spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: isNarrow ? spacing.sm : spacing.lg,
    paddingVertical: isLargeText ? spacing.md : 10,
  },
  text: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
}));
