import { randomUUID } from 'node:crypto';

import { createEmitter } from '@util/emitter';

/** Records what the app asks of the device in state. */
export function createFakeDevice() {
    const foregroundChanges = createEmitter<boolean>();
    const state = {
        isInForeground: true,
        isKeptAwake: false,
        hapticFeedbackCount: 0,
        settingsOpenCount: 0,
        copiedTexts: [] as string[],
        sharedTexts: [] as string[],
    };
    return {
        state,
        async setForeground(isInForeground: boolean) {
            state.isInForeground = isInForeground;
            await foregroundChanges.emitEvent(isInForeground);
        },
        generateId: () => randomUUID(),
        isInForeground: () => state.isInForeground,
        addForegroundListener: foregroundChanges.addListener,
        playHapticFeedback: () => void (state.hapticFeedbackCount += 1),
        copyText: async (text: string) => void state.copiedTexts.push(text),
        shareText: async (text: string) => void state.sharedTexts.push(text),
        openSettings: async () => void (state.settingsOpenCount += 1),
        setKeepAwake: async (isEnabled: boolean) => void (state.isKeptAwake = isEnabled),
    };
}
