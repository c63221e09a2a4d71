import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '@util/geo';

import farm from '../demo/assets/farm.json';
import { DEFAULT_LOCATION_SYSTEM_STATE, type LocationSystemState } from '../simulatedLocation';

/** The conditions of the simulated phone. They survive a reload, which stands for a restart of the app. */
export interface DeviceState extends LocationSystemState {
    /** The receiver reports this position every second. null stands for no GPS signal. */
    position: Coordinates | null;
    accuracyM: number;
    speedMps: number;
    isAirplaneMode: boolean;
    isInForeground: boolean;
    isCameraAllowed: boolean;
    areNotificationsAllowed: boolean;
    showsDemoSignIn: boolean;
}

const STORAGE_KEY = 'preview/device';
const [lat = 0, lng = 0] = farm.positions['Anna Berg'];

export const deviceStore = createStore<DeviceState>(() => ({
    ...DEFAULT_LOCATION_SYSTEM_STATE,
    position: { lat, lng },
    accuracyM: 4,
    speedMps: 0,
    isAirplaneMode: false,
    isInForeground: true,
    isCameraAllowed: true,
    areNotificationsAllowed: true,
    showsDemoSignIn: true,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
}));

deviceStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
