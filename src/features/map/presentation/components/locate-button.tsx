import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';

import { mapMessages } from '../i18n';

export function LocateButton({
  onPress,
}: {
  readonly onPress: () => void;
}): ReactNode {
  const t = useMessages(mapMessages);
  return (
    <IconButton
      variant="floating"
      glyph={LocateFixed}
      label={t.locate}
      onPress={onPress}
    />
  );
}
