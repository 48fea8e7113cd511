import type { ReactNode } from 'react';

import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/use-messages';
import type { ButtonAction } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly action: ButtonAction;
  /** Also called before the action. */
  readonly onDismiss: () => void;
}

/** A question with one action and Cancel. */
export function ConfirmDialog({
  action,
  onDismiss,
  ...texts
}: ConfirmDialogProps): ReactNode {
  const t = useMessages(commonMessages);

  function confirmAction(): void {
    onDismiss();
    action.onPress();
  }

  return (
    <Dialog
      {...texts}
      actions={[
        { ...action, onPress: confirmAction },
        { label: t.cancel, onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    />
  );
}
