/** The JSON form of a WebAuthn dictionary, with base64url strings for binary values. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyFailure =
    'cancelled' | 'noPasskey' | 'alreadyRegistered' | 'biometricsUnavailable' | 'unsupported' | 'unknown';

export type PasskeyResult = { credential: WebAuthnJson } | { failure: PasskeyFailure };

/** The system's passkey dialogs. The methods never reject. */
export interface PasskeyClient {
    /** Returns the name under which a passkey of this device is listed, such as "iPhone". */
    getDeviceName(): string;
    createCredential(options: WebAuthnJson): Promise<PasskeyResult>;
    getAssertion(options: WebAuthnJson): Promise<PasskeyResult>;
}
