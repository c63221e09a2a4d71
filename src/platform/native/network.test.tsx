import NetInfo from '@react-native-community/netinfo';

import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('a trailing slash is removed from the server address', () => {
    expect(createNativeNetwork('https://headland.test/').serverUrl).toBe('https://headland.test');
});

test('no third-party host is probed for reachability', () => {
    createNativeNetwork('https://headland.test');

    expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('only a change of the network type or connectivity is reported', () => {
    const listener = jest.fn();
    createNativeNetwork('https://headland.test').addChangeListener(listener);
    const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    reportState({ type: 'wifi', isConnected: true, details: { strength: 90 } });
    reportState({ type: 'wifi', isConnected: true, details: { strength: 20 } });
    reportState({ type: 'cellular', isConnected: true });

    expect(listener).toHaveBeenCalledTimes(1);
});
