import type { Result } from 'neverthrow';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ListRow } from '@/core/components/list-row';
import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import type { StorageError } from '@/core/storage/stored-value';
import { useTheme } from '@/core/theme/theme';

import { settingsMessages } from '../../i18n';

export type ClearSavedData = () => Promise<Result<unknown, StorageError>>;

export function ClearDataRow({
  onClearSavedData,
}: {
  readonly onClearSavedData: ClearSavedData;
}): ReactNode {
  const t = useMessages(settingsMessages);
  const { colors } = useTheme();
  const { noticeStore } = useCore();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClearing(): Promise<void> {
    const result = await onClearSavedData();
    noticeStore
      .getState()
      .showNotice(
        result.isOk()
          ? { tone: 'info', text: t.cleared }
          : { tone: 'error', text: t.clearFailed }
      );
  }

  return (
    <>
      <ListRow
        title={t.clearAll}
        actionColor={colors.danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t.clearTitle}
          message={t.clearMessage}
          action={{
            label: t.clearConfirm,
            variant: 'danger',
            onPress: confirmClearing,
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
