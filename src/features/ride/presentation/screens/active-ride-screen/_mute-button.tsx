import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import { activeRideMessages } from './_i18n';

/** The same switch as "Voice" in Settings. */
export function MuteButton(): ReactNode {
  const t = useMessages(activeRideMessages);
  const { haptics } = useCore();
  const voiceOn = useSettingsStore((state) => state.settings.voiceOn);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  function toggleVoice(): void {
    void haptics.playSelection();
    void updateSettings({ voiceOn: !voiceOn });
  }

  return (
    <IconButton
      variant={voiceOn ? 'floating' : 'filled'}
      glyph={voiceOn ? Volume2 : VolumeX}
      label={voiceOn ? t.mute : t.unmute}
      onPress={toggleVoice}
    />
  );
}
