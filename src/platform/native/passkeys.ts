import type { PasskeyClient } from '../passkeys';

export function createNativePasskeyClient(): PasskeyClient {
    return {};
}
