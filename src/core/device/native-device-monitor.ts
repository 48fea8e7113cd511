import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceMonitor } from './device-store';

// By default NetInfo polls a third party's server to test the connection.
configure({ reachabilityShouldRun: () => false });

export const nativeDeviceMonitor: DeviceMonitor = {
  watchForeground: (listener) => {
    // `inactive` covers system dialogs, behind which the app is still visible.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status !== 'background')
    );
    return () => subscription.remove();
  },
  watchConnectivity: (listener) =>
    addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
