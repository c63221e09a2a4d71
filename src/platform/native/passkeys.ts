import { Platform } from 'react-native';

import { create, get } from 'react-native-passkeys';

import type { PasskeyClient, PasskeyFailure, PasskeyResult } from '../passkeys';

// iOS names the cause in an error's code, and Android in its message.
const FAILURE_PATTERNS: [RegExp, PasskeyFailure][] = [
    [/ERR_USER_CANCELLED|UserCancelled|NotAllowedError/, 'cancelled'],
    [/NoCredentials/, 'noPasskey'],
    [/InvalidStateError/, 'alreadyRegistered'],
    [/ERR_BIOMETRIC|Biometrics must be enabled/, 'biometricsUnavailable'],
    [/ERR_NOT_SUPPORTED|NotSupported|NotConfigured/, 'unsupported'],
];

function getFailure(error: unknown): PasskeyFailure {
    const { code, message } = error as { code?: string; message?: string };
    return FAILURE_PATTERNS.find(([pattern]) => pattern.test(`${code} ${message}`))?.[1] ?? 'unknown';
}

async function awaitResult(pendingCredential: Promise<object | null>): Promise<PasskeyResult> {
    try {
        const credential = await pendingCredential;
        return credential ? { credential: { ...credential } } : { failure: 'cancelled' };
    } catch (error) {
        return { failure: getFailure(error) };
    }
}

export function createNativePasskeyClient(): PasskeyClient {
    return {
        getDeviceName: () => (Platform.OS === 'android' ? Platform.constants.Model || 'Android phone' : 'iPhone'),
        createCredential: (options: unknown) => awaitResult(create(options as Parameters<typeof create>[0])),
        getAssertion: (options: unknown) => awaitResult(get(options as Parameters<typeof get>[0])),
    };
}
