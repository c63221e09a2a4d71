import type { Device } from '@platform/device';

import { type DeviceState, deviceStore } from '../deviceStore';
import { showSettingsBanner, showSystemBanner } from './systemBanner';

// On a phone, the user changes a permission in the system settings and then returns to the app.
const APP_STATE_KEYS: (keyof DeviceState)[] = [
    'isInForeground',
    'locationPermission',
    'isBackgroundLocationAllowed',
    'isPreciseLocationAllowed',
    'areLocationServicesEnabled',
    'areNotificationsAllowed',
];

export function createPreviewDevice(): Device {
    return {
        generateId: () => crypto.randomUUID(),
        isInForeground: () => deviceStore.getState().isInForeground,
        addForegroundListener: (listener) =>
            deviceStore.subscribe((state, previousState) => {
                if (APP_STATE_KEYS.some((key) => state[key] !== previousState[key])) listener(state.isInForeground);
            }),
        playHapticFeedback: () => console.debug('Haptic feedback'),
        copyText: (text) => navigator.clipboard.writeText(text),
        shareText: async (text) => showSystemBanner({ title: 'Share sheet', text }),
        openSettings: async () => showSettingsBanner(),
        setKeepAwake: async (isEnabled) => console.debug(`Keep awake: ${isEnabled}`),
    };
}
