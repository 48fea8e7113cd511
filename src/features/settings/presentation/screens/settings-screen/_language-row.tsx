import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { ChoiceDialog } from '@/core/components/choice-dialog';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { LANGUAGES } from '@/core/i18n/language';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';

import { LANGUAGE_NAMES, settingsMessages } from '../../i18n';
import { useSettingsStore } from '../../settings-context';

export function LanguageRow(): ReactNode {
  const t = useMessages(settingsMessages);
  const { colors } = useTheme();
  const { settings, language, updateSettings } = useSettingsStore(
    (state) => state
  );
  const [isOpen, setIsOpen] = useState(false);
  const options = [null, ...LANGUAGES].map((value) => ({
    value,
    title: value === null ? t.systemLanguage : LANGUAGE_NAMES[value],
  }));

  return (
    <>
      <ListRow
        title={t.language}
        detail={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
        trailing={<Icon glyph={ChevronRight} color={colors.secondaryText} />}
      />
      {isOpen && (
        <ChoiceDialog
          title={t.language}
          options={options}
          value={settings.interfaceLanguage}
          onChange={(interfaceLanguage) =>
            updateSettings({ interfaceLanguage })
          }
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
