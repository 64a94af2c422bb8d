import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickAction, QuickActions } from '@/adapters/quickActions/QuickActions';

const IOS_ICONS: Record<QuickAction['path'], string> = {
  barcode: 'symbol:barcode',
  scan: 'symbol:qrcode.viewfinder',
};
const ANDROID_ICON = 'ic_launcher';

export function createDeviceQuickActions(): QuickActions {
  // `initial` is constant for the process, which can outlive an Android activity: report it once.
  let initialPath = initial?.id ?? null;

  return {
    setActions: (actions) =>
      setItems(
        actions.map(({ path, title }) => ({
          id: path,
          title,
          icon: Platform.OS === 'ios' ? IOS_ICONS[path] : ANDROID_ICON,
        })),
      ),

    async getInitialPath() {
      const path = initialPath;
      initialPath = null;
      return path;
    },

    subscribeToPaths(listener) {
      const subscription = addListener(({ id }) => listener(id));
      return () => subscription.remove();
    },
  };
}
