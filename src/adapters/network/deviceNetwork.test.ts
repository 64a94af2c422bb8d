import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceNetwork } from './deviceNetwork';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('counts an undetermined state as connected', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({});

  expect(await deviceNetwork.checkIsConnected()).toBe(true);
});

test('reports a lost connection', () => {
  const listener = jest.fn();
  deviceNetwork.subscribeToConnectivity(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
