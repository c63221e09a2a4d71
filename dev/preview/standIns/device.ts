import type { Device } from '@platform/device';

import { deviceStore } from '../deviceStore';
import { showSystemBanner } from './systemBanner';

export function createPreviewDevice(): Device {
    return {
        generateId: () => crypto.randomUUID(),
        isInForeground: () => deviceStore.getState().isInForeground,
        addForegroundListener: (listener) =>
            deviceStore.subscribe(({ isInForeground }, previousState) => {
                if (isInForeground !== previousState.isInForeground) listener(isInForeground);
            }),
        playHapticFeedback: () => console.debug('Haptic feedback'),
        copyText: (text) => navigator.clipboard.writeText(text),
        shareText: async (text) => showSystemBanner({ title: 'Share sheet', text }),
        openSettings: async () =>
            showSystemBanner({ title: 'System settings', text: 'Change permissions in the panel beside the phone.' }),
        setKeepAwake: async (isEnabled) => console.debug(`Keep awake: ${isEnabled}`),
    };
}
