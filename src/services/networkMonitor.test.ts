import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns the reachability probe off on creation', () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, { isConnected: true, isInternetReachable: null }],
  [false, { isConnected: true, isInternetReachable: false }],
  [false, { isConnected: null, isInternetReachable: null }],
  [true, { isConnected: false, isInternetReachable: false }],
])('reports isOffline=%s for %j', async (expected, state) => {
  NetInfo.refresh.mockResolvedValue(state);
  expect(await createNetworkMonitor().isOffline()).toBe(expected);
});

it('passes each connection change to the listener', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: false });
  emitState({ isConnected: true });
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
