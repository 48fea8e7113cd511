import BellRing from 'lucide-react-native/icons/bell-ring';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppLogo } from '@/core/components/app-logo';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconDisc } from '@/core/components/icon-disc';
import { BottomInset, Screen } from '@/core/components/screen';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import { onboardingMessages } from '../../i18n';

export function OnboardingScreen(): ReactNode {
  const t = useMessages(onboardingMessages);
  const styles = useStyles();
  const { colors } = useTheme();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const requestPermission = useLocationStore(
    (state) => state.requestPermission
  );
  const finishOnboarding = () => updateSettings({ locationAsked: true });
  const benefits = [
    { glyph: LocateFixed, ...t.nearby },
    { glyph: BellRing, ...t.prompts },
    { glyph: Lock, ...t.privacy },
  ];

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppLogo size={92} />
        <View style={styles.heading}>
          <AppText role="heading" variant="screenTitle" maxScale={1.4}>
            {t.title}
          </AppText>
          <AppText color={colors.secondaryText}>{t.subtitle}</AppText>
        </View>
        {benefits.map(({ glyph, title, detail }) => (
          <View key={title} accessible style={styles.benefit}>
            <IconDisc glyph={glyph} size={48} />
            <View style={styles.benefitText}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="secondary">{detail}</AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t.allow}
          onPress={() => requestPermission().then(finishOnboarding)}
        />
        <Button label={t.notNow} variant="plain" onPress={finishOnboarding} />
      </View>
      <BottomInset />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  heading: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  benefitText: { flex: 1, gap: spacing.xxs },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
