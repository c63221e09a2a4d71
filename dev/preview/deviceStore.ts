import { createStore } from 'zustand/vanilla';

/** The conditions of the simulated phone. They survive a reload, which stands for a restart of the app. */
export interface DeviceState {
    isAirplaneMode: boolean;
    isInForeground: boolean;
    isCameraAllowed: boolean;
    areNotificationsAllowed: boolean;
    showsDemoSignIn: boolean;
}

const STORAGE_KEY = 'preview/device';

export const deviceStore = createStore<DeviceState>(() => ({
    isAirplaneMode: false,
    isInForeground: true,
    isCameraAllowed: true,
    areNotificationsAllowed: true,
    showsDemoSignIn: true,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
}));

deviceStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
