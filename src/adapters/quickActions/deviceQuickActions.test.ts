import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createDeviceQuickActions } from './deviceQuickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'barcode' },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

describe('deviceQuickActions', () => {
  it('sets each action with its path as the id', async () => {
    await createDeviceQuickActions().setActions([{ path: 'scan', title: 'Scan' }]);
    const icon = Platform.select({ ios: 'symbol:qrcode.viewfinder', android: 'ic_launcher' });
    expect(setItems).toHaveBeenCalledWith([{ id: 'scan', title: 'Scan', icon }]);
  });

  it('reports the launch action once', async () => {
    const quickActions = createDeviceQuickActions();
    expect(await quickActions.getInitialPath()).toBe('barcode');
    expect(await quickActions.getInitialPath()).toBeNull();
  });

  it('reports an action chosen while the app runs', () => {
    const listener = jest.fn();
    createDeviceQuickActions().subscribeToPaths(listener);
    const [emitAction] = jest.mocked(addListener).mock.lastCall!;
    emitAction({ id: 'scan', title: 'Scan' });
    expect(listener).toHaveBeenCalledWith('scan');
  });
});
