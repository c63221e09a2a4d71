import '@test/support/googleMaps';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({
    setNotificationHandler: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [],
    getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
}));
jest.mock('react-native-passkeys', () => ({}));

beforeAll(() => {
    jest.useFakeTimers();
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://headland.test';
    jest.requireActual('./index');
});

test.each(['location-tracking', 'fetch-notifications'])('loading the entry file defines the task %s', (taskName) => {
    expect(isTaskDefined(taskName)).toBe(true);
});

test('a first launch with the native adapters reaches sign-in', async () => {
    const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;

    render(<Root />);

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});
