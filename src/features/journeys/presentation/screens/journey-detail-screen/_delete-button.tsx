import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { commonMessages } from '@/core/i18n/common-messages';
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
  const common = useMessages(commonMessages);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function confirmDeletion(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <>
      <IconButton
        variant="floating"
        glyph={Trash2}
        label={t.delete}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t.deleteTitle(journeyName)}
          message={t.deleteMessage}
          actions={[
            {
              label: t.confirmDelete,
              variant: 'danger',
              onPress: confirmDeletion,
            },
            { label: common.cancel, onPress: closeDialog },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
