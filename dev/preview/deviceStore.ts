import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '@util/geo';

import demoData from '../demo/assets/farm.json';
import { DEFAULT_LOCATION_SYSTEM_STATE, type LocationSystemState } from '../simulatedLocation';
import { convertToCoordinates } from '../simulatedRoute';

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

export const deviceStore = createStore<DeviceState>(() => ({
    ...DEFAULT_LOCATION_SYSTEM_STATE,
    position: convertToCoordinates(demoData.positions['Anna Berg']),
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
