import type { ReactNode } from 'react';

import type { ButtonAction } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { useMessages } from '@/core/i18n/use-messages';

import { draftMessages } from '../i18n';

interface DiscardDialogProps {
  readonly onDiscard: () => void;
  /** Offers to leave and keep the draft. */
  readonly onFinishLater?: () => void;
  readonly onDismiss: () => void;
}

export function DiscardDialog({
  onDiscard,
  onFinishLater,
  onDismiss,
}: DiscardDialogProps): ReactNode {
  const t = useMessages(draftMessages);
  const actions: ButtonAction[] = [
    { label: t.keepEditing, variant: 'filled', onPress: onDismiss },
    ...(onFinishLater
      ? [{ label: t.finishLater, onPress: onFinishLater }]
      : []),
    { label: t.discard, variant: 'danger', onPress: onDiscard },
  ];
  return (
    <Dialog
      title={t.discardTitle}
      message={t.discardMessage}
      actions={actions}
      onDismiss={onDismiss}
    />
  );
}
