import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

it('disables the reachability test', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reports only changes between online and offline', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState({ type: 'wifi', isConnected: true });
  emitState({ type: 'cellular', isConnected: true });
  emitState({ type: 'none', isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('treats an unknown state as online', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState({ type: 'unknown', isConnected: null });

  expect(listener.mock.calls).toEqual([[true]]);
});
