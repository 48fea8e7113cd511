import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { SectionTitle } from '@/core/components/section-title';
import { SegmentedControl } from '@/core/components/segmented-control';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { SPEECH_LANGUAGES } from '../../../domain/settings';
import { settingsMessages, SPEECH_LANGUAGE_NAMES } from '../../i18n';
import { useSettingsStore } from '../../settings-context';
import { SectionHint } from './_section-hint';
import { SwitchIndicator } from './_switch-indicator';
import { ThresholdRow } from './_threshold-row';

const SPEECH_OPTIONS = SPEECH_LANGUAGES.map((value) => ({
  value,
  label: SPEECH_LANGUAGE_NAMES[value],
}));

export function PromptSection({
  onPlaySample,
}: {
  readonly onPlaySample: () => void;
}): ReactNode {
  const t = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const { colors } = useTheme();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <View>
      <SectionTitle title={t.prompts} />
      <Card>
        <ListRow
          title={t.voice}
          role="switch"
          aria-checked={settings.voiceOn}
          onPress={() => updateSettings({ voiceOn: !settings.voiceOn })}
          trailing={<SwitchIndicator isOn={settings.voiceOn} />}
        />
        <Divider />
        <View style={styles.speechLanguage}>
          <SegmentedControl
            label={t.speechLanguage}
            options={SPEECH_OPTIONS}
            value={settings.speechLang}
            onChange={(speechLang) => updateSettings({ speechLang })}
          />
        </View>
        <Divider />
        <ThresholdRow
          name="promptStopsBefore"
          title={t.firstPrompt}
          formatValue={common.stops}
        />
        <Divider />
        <ThresholdRow
          name="promptMeters"
          title={t.secondPrompt}
          formatValue={common.distance}
        />
        <Divider />
        <ListRow
          title={t.playSample}
          actionColor={colors.accent}
          onPress={() => onPlaySample()}
          trailing={<Icon glyph={Volume2} color={colors.accent} />}
        />
      </Card>
      <SectionHint text={t.promptsHint} />
    </View>
  );
}

const styles = StyleSheet.create({
  speechLanguage: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
