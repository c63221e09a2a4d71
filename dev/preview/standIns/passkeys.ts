import type { PasskeyClient, PasskeyFailure, PasskeyResult } from '@platform/passkeys';

const FAILURES_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
    NotAllowedError: 'cancelled',
    InvalidStateError: 'alreadyRegistered',
    NotSupportedError: 'unsupported',
};

async function runCeremony(requestCredential: () => Promise<Credential | null>): Promise<PasskeyResult> {
    try {
        const credential = (await requestCredential()) as PublicKeyCredential;
        return { credential: { ...credential.toJSON() } };
    } catch (error) {
        return { failure: FAILURES_BY_ERROR_NAME[(error as Error).name] ?? 'unknown' };
    }
}

/** The browser's own WebAuthn client. The server accepts it only on the origin of PUBLIC_URL. */
export function createPreviewPasskeyClient(): PasskeyClient {
    return {
        getDeviceName: () => 'Browser preview',
        createCredential: (options: unknown) =>
            runCeremony(() =>
                navigator.credentials.create({
                    publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
                        options as PublicKeyCredentialCreationOptionsJSON,
                    ),
                }),
            ),
        getAssertion: (options: unknown) =>
            runCeremony(() =>
                navigator.credentials.get({
                    publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
                        options as PublicKeyCredentialRequestOptionsJSON,
                    ),
                }),
            ),
    };
}
