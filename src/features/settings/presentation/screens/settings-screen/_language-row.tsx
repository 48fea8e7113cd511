import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { commonMessages } from '@/core/i18n/common-messages';
import { type Language, LANGUAGES } from '@/core/i18n/language';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { LANGUAGE_NAMES, settingsMessages } from '../../i18n';
import { useSettingsStore } from '../../settings-context';

export function LanguageRow(): ReactNode {
  const t = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const { colors } = useTheme();
  const { settings, language, updateSettings } = useSettingsStore(
    (state) => state
  );
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function renderOption(option: Language | null): ReactNode {
    const isSelected = option === settings.interfaceLanguage;
    return (
      <ListRow
        key={option}
        role="radio"
        aria-checked={isSelected}
        title={option === null ? t.systemLanguage : LANGUAGE_NAMES[option]}
        trailing={isSelected && <Icon glyph={Check} color={colors.accent} />}
        onPress={() => {
          closeDialog();
          void updateSettings({ interfaceLanguage: option });
        }}
      />
    );
  }

  return (
    <>
      <ListRow
        title={t.language}
        detail={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
        trailing={<Icon glyph={ChevronRight} color={colors.secondaryText} />}
      />
      {isOpen && (
        <Dialog
          title={t.language}
          placement="bottom"
          actions={[{ label: common.cancel, onPress: closeDialog }]}
          onDismiss={closeDialog}
        >
          <View role="radiogroup" style={{ marginHorizontal: -spacing.lg }}>
            {[null, ...LANGUAGES].map(renderOption)}
          </View>
        </Dialog>
      )}
    </>
  );
}
