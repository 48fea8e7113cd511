import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';

import { settingsMessages } from '../../i18n';
import { useSettingsStore } from '../../settings-context';
import { SectionHint } from './_section-hint';
import { ThresholdRow } from './_threshold-row';

export function ColorSection(): ReactNode {
  const t = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const { colors } = useTheme();
  const { imminentMin, tightMin } = useSettingsStore((state) => state.settings);
  return (
    <View>
      <SectionTitle title={t.colours} />
      <Card>
        <ThresholdRow
          name="imminentMin"
          title={t.imminent}
          swatchColor={colors.imminent.fill}
          formatValue={common.minutes}
        />
        <Divider />
        <ThresholdRow
          name="tightMin"
          title={t.tight}
          swatchColor={colors.amber}
          formatValue={common.minutes}
        />
      </Card>
      <SectionHint text={t.coloursHint(imminentMin, tightMin)} />
    </View>
  );
}
