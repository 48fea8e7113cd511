import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { IconButton } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';

import { detailMessages } from './_i18n';

interface DeleteButtonProps {
  readonly journeyName: string;
  readonly onConfirm: () => void;
}

export function DeleteButton({
  journeyName,
  onConfirm,
}: DeleteButtonProps): ReactNode {
  const t = useMessages(detailMessages);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        variant="floating"
        glyph={Trash2}
        label={t.delete}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t.deleteTitle(journeyName)}
          message={t.deleteMessage}
          action={{
            label: t.confirmDelete,
            variant: 'danger',
            onPress: onConfirm,
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
