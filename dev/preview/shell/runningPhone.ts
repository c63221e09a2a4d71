import { createContext, use } from 'react';

import { type StoreApi, useStore } from 'zustand';

import type { DeviceState } from '../deviceStore';

/** The app in the frame. Each restart replaces it. */
export interface RunningPhone {
    appWindow: Window;
    deviceStore: StoreApi<DeviceState>;
}

export const RunningPhoneContext = createContext<RunningPhone | null>(null);

export function useRunningPhone(): RunningPhone {
    const phone = use(RunningPhoneContext);
    if (!phone) throw new Error('useRunningPhone requires a loaded frame');
    return phone;
}

export function useDeviceState(): [DeviceState, (changes: Partial<DeviceState>) => void] {
    const { deviceStore } = useRunningPhone();
    return [useStore(deviceStore), deviceStore.setState];
}
