import { AppState, Linking, Platform } from 'react-native';

import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LIGHT_COLORS } from '@util/theme';

import {
    type LocationAccess,
    type LocationReading,
    type LocationSource,
    READING_INTERVALS_MS,
    type TrackingMode,
} from '../location';
import { dismissFallbackNotice, showFallbackNotice, TRACKING_NOTICES } from './locationNotice';

const TASK_NAME = 'location-tracking';

function getWatchOptions(mode: TrackingMode): Location.LocationOptions {
    return {
        accuracy: mode === 'recording' ? Location.Accuracy.Highest : Location.Accuracy.High,
        timeInterval: READING_INTERVALS_MS[mode],
        // Android requires both intervals to have passed, so any distance would silence a parked phone.
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
    };
}

function getTaskOptions(mode: TrackingMode): Location.LocationTaskOptions {
    return {
        ...getWatchOptions(mode),
        activityType: mode === 'recording' ? Location.ActivityType.OtherNavigation : Location.ActivityType.Other,
        // The native default is true, and iOS does not resume after a pause.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
            notificationTitle: TRACKING_NOTICES[mode].title,
            notificationBody: TRACKING_NOTICES[mode].body,
            notificationColor: LIGHT_COLORS.primary,
            killServiceOnDestroy: false,
        },
    };
}

/** Returns null for an invalid position. The systems report unknown values as negative numbers or 0. */
function convertLocation({ coords, timestamp }: Location.LocationObject): LocationReading | null {
    const { latitude, longitude, accuracy, speed } = coords;
    if (accuracy !== null && accuracy <= 0) return null;
    return {
        lat: latitude,
        lng: longitude,
        accuracyM: accuracy,
        speedMps: speed !== null && speed >= 0 ? speed : null,
        timestampMs: Math.round(timestamp),
    };
}

async function getAccess(): Promise<LocationAccess> {
    const [foreground, background, areServicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
    ]);
    return {
        permission: foreground.status,
        isBackgroundAllowed: background.granted,
        isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
        areServicesEnabled,
    };
}

export function createNativeLocationSource(): LocationSource {
    // Android restores the task after a reboot or an update without its foreground service, and so without a notice.
    let needsFallbackNotice = Platform.OS === 'android';

    return {
        getAccess,
        async requestForegroundPermission() {
            await Location.requestForegroundPermissionsAsync();
        },
        async requestBackgroundPermission() {
            await Location.requestBackgroundPermissionsAsync();
        },
        openServicesSettings: () =>
            Platform.OS === 'android'
                ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
                : Linking.openSettings(),
        getCurrentReading: () =>
            Location.getCurrentPositionAsync(getWatchOptions('standard')).then(convertLocation, () => null),
        async watchReadings(mode, listener) {
            const subscription = await Location.watchPositionAsync(getWatchOptions(mode), (location) => {
                const reading = convertLocation(location);
                if (reading) void listener(reading);
            });
            return () => subscription.remove();
        },
        defineTrackingTask(handleReadings) {
            // An event that reports an error has no locations.
            defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
                if (needsFallbackNotice && AppState.currentState !== 'active') {
                    needsFallbackNotice = false;
                    await showFallbackNotice();
                }
                await handleReadings((data?.locations ?? []).flatMap((location) => convertLocation(location) ?? []));
            });
        },
        async startTracking(mode) {
            await Location.startLocationUpdatesAsync(TASK_NAME, getTaskOptions(mode));
            needsFallbackNotice = false;
            await dismissFallbackNotice();
        },
        async stopTracking() {
            if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
                await Location.stopLocationUpdatesAsync(TASK_NAME);
            }
            await dismissFallbackNotice();
        },
    };
}
