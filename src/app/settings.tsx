import type { ReactNode } from 'react';

import { useStores } from '@/composition/app-providers';
import { clearSavedData } from '@/composition/store-lifecycle';
import { usePlaySamplePrompt } from '@/features/ride/presentation/use-play-sample-prompt';
import { SettingsScreen } from '@/features/settings/presentation/screens/settings-screen';

export default function SettingsRoute(): ReactNode {
  const stores = useStores();
  return (
    <SettingsScreen
      onPlaySample={usePlaySamplePrompt()}
      onClearSavedData={() => clearSavedData(stores)}
    />
  );
}
