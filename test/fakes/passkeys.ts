import type { PasskeyResult } from '@platform/passkeys';

/** Answers every system dialog with state.result. */
export function createFakePasskeyClient() {
    const state = { result: { failure: 'cancelled' } as PasskeyResult };
    return {
        state,
        getDeviceName: () => 'Test phone',
        createCredential: async () => state.result,
        getAssertion: async () => state.result,
    };
}
