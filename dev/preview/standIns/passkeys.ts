import type { PasskeyClient } from '@platform/passkeys';

export function createPreviewPasskeyClient(): PasskeyClient {
    return {};
}
