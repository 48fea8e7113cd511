import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { ScrollScreen } from '@/core/components/scroll-screen';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { settingsMessages } from '../../i18n';
import { ClearDataRow, type ClearSavedData } from './_clear-data-row';
import { ColorSection } from './_color-section';
import { LanguageRow } from './_language-row';
import { PromptSection } from './_prompt-section';

interface SettingsScreenProps {
  readonly onPlaySample: () => void;
  readonly onClearSavedData: ClearSavedData;
}

export function SettingsScreen({
  onPlaySample,
  onClearSavedData,
}: SettingsScreenProps): ReactNode {
  const t = useMessages(settingsMessages);
  const { colors } = useTheme();
  return (
    <ScrollScreen title={t.title}>
      <View style={styles.sections}>
        <PromptSection onPlaySample={onPlaySample} />
        <ColorSection />
        <Card>
          <LanguageRow />
          <Divider />
          <ListRow
            title={t.about}
            onPress={() => router.navigate('/about')}
            trailing={
              <Icon glyph={ChevronRight} color={colors.secondaryText} />
            }
          />
        </Card>
        <Card>
          <ClearDataRow onClearSavedData={onClearSavedData} />
        </Card>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.md } });
