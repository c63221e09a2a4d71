import { AppState, Platform } from 'react-native';

import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createNativeLocationSource } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(),
    getBackgroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { LOW: 4 },
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);

function createLocation(coords = {}) {
    return { coords: { latitude: 52, longitude: 10, accuracy: 5, speed: 2, ...coords }, timestamp: 1000.6 };
}

async function getStartOptions(mode = 'standard') {
    await createNativeLocationSource().startTracking(mode);
    return expoLocation.startLocationUpdatesAsync.mock.lastCall[1];
}

/** Delivers event as the system does, and returns the mock that handled it. */
async function runTask(event, { source = createNativeLocationSource(), handleReadings = jest.fn() } = {}) {
    source.defineTrackingTask(handleReadings);
    await jest.mocked(defineTask).mock.lastCall[1](event);
    return handleReadings;
}

beforeEach(() => {
    jest.resetAllMocks();
    AppState.currentState = 'background';
});

describe('startTracking', () => {
    test.each([
        ['standard', { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 }],
        ['recording', { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 }],
    ])('sets accuracy and both intervals in %s mode', async (mode, expected) => {
        expect(await getStartOptions(mode)).toMatchObject(expected);
    });

    test('prevents iOS from pausing', async () => {
        expect((await getStartOptions()).pausesUpdatesAutomatically).toBe(false);
    });

    test('records as off-road navigation', async () => {
        expect((await getStartOptions('recording')).activityType).toBe(Location.ActivityType.OtherNavigation);
    });

    test.each(['standard', 'recording'])("shows the system's notice in %s mode", async (mode) => {
        expect(await getStartOptions(mode)).toMatchObject({
            showsBackgroundLocationIndicator: true,
            foregroundService: { notificationTitle: expect.any(String), killServiceOnDestroy: false },
        });
    });

    test('defers no readings, because a stop would discard them', async () => {
        expect(Object.keys(await getStartOptions()).filter((name) => name.startsWith('deferred'))).toEqual([]);
    });
});

test.each([
    { isStarted: true, expectedCallCount: 1 },
    { isStarted: false, expectedCallCount: 0 },
])('stopTracking stops only a started task (started: $isStarted)', async ({ isStarted, expectedCallCount }) => {
    expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(isStarted);

    await createNativeLocationSource().stopTracking();

    expect(expoLocation.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

describe('the task', () => {
    test('converts a location and rounds its timestamp', async () => {
        expect(await runTask({ data: { locations: [createLocation()] } })).toHaveBeenCalledWith([
            { lat: 52, lng: 10, accuracyM: 5, speedMps: 2, timestampMs: 1001 },
        ]);
    });

    test('maps a negative speed to null', async () => {
        expect(await runTask({ data: { locations: [createLocation({ speed: -1 })] } })).toHaveBeenCalledWith([
            expect.objectContaining({ speedMps: null }),
        ]);
    });

    test.each([0, -1])('drops a location with accuracy %d', async (accuracy) => {
        expect(await runTask({ data: { locations: [createLocation({ accuracy })] } })).toHaveBeenCalledWith([]);
    });

    test('passes an error event on as an empty batch', async () => {
        expect(await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } })).toHaveBeenCalledWith([]);
    });
});

describe('the fallback notice', () => {
    test('is shown before the readings of a headless start are handled, on Android only', async () => {
        const handleReadings = jest.fn(() => jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.length);

        await runTask({ data: {} }, { handleReadings });

        expect(handleReadings).toHaveReturnedWith(Platform.OS === 'android' ? 1 : 0);
    });

    test('is not shown once this process has started the foreground service', async () => {
        const source = createNativeLocationSource();
        await source.startTracking('standard');

        await runTask({ data: {} }, { source });

        expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    });

    test('is dismissed when tracking stops', async () => {
        await createNativeLocationSource().stopTracking();

        expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('location-sharing');
    });
});

describe('getAccess', () => {
    function getAccess(foregroundDetails = {}) {
        expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...foregroundDetails });
        expoLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
        expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
        return createNativeLocationSource().getAccess();
    }

    test('reads the background permission separately', async () => {
        expect(await getAccess()).toEqual({
            permission: 'granted',
            isBackgroundAllowed: false,
            isPrecise: true,
            areServicesEnabled: true,
        });
    });

    test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
        'reports %j as approximate',
        async (details) => {
            expect((await getAccess(details)).isPrecise).toBe(false);
        },
    );
});

test('getCurrentReading resolves to null when the system finds no position', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));

    expect(await createNativeLocationSource().getCurrentReading()).toBeNull();
});

test('a watch opens no system dialog', async () => {
    await createNativeLocationSource().watchReadings('standard', jest.fn());

    expect(expoLocation.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});
