import NetInfo from '@react-native-community/netinfo';
import { createPhoneNetwork } from '../../src/phone/phone-network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('reachability polling is off before the first subscription', () => {
  createPhoneNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['repeated states are dropped', [true, true, false], [true, false]],
  ['an unknown state is offline', [null], [false]],
])('%s', (_behavior, states, expectedValues) => {
  const listener = jest.fn();
  createPhoneNetwork().subscribeToConnectivity(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
