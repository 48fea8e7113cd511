import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import { shellMessages } from '../i18n';

const TABS = [
  { routeName: 'index', labelKey: 'home', glyph: House },
  { routeName: 'nearby', labelKey: 'nearby', glyph: LocateFixed },
  { routeName: 'search', labelKey: 'search', glyph: Search },
  { routeName: 'map', labelKey: 'map', glyph: MapIcon },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useMessages(shellMessages);
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, glyph }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? colors.accent : colors.secondaryText;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon glyph={glyph} size={23} color={color} />
            </View>
            <AppText variant="caption" color={color} maxScale={1.35}>
              {t.tabs[labelKey]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  pill: {
    minWidth: 60,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  selectedPill: { backgroundColor: colors.accentTint },
}));
