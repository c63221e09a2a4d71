import { AppState, Linking, Share } from 'react-native';

import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Device } from '../device';

export function createNativeDevice(): Device {
    return {
        generateId: randomUUID,
        isInForeground: () => AppState.currentState === 'active',
        addForegroundListener(listener) {
            const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
            return () => subscription.remove();
        },
        playHapticFeedback: () => void impactAsync(ImpactFeedbackStyle.Medium),
        async copyText(text) {
            await setStringAsync(text);
        },
        async shareText(text) {
            await Share.share({ message: text });
        },
        openSettings: () => Linking.openSettings(),
        setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    };
}
