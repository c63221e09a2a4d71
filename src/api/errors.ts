import type { ErrorBody } from './schema';

/** The server refused an HTTP request or a socket event. */
export class ApiError extends Error {
    readonly code: string;
    readonly remainingAttempts?: number;

    constructor(body: ErrorBody) {
        super(`${body.code}: ${body.message}`);
        this.code = body.code;
        this.remainingAttempts = body.remainingAttempts;
    }
}

/** No reply arrived. The server may or may not have processed the request. */
export class ConnectionError extends Error {
    constructor(cause?: unknown) {
        super('No reply was received from the server', { cause });
    }
}

/** The phone's storage refused a write, so the user's change was not saved. */
export class StorageError extends Error {
    constructor(cause: unknown) {
        super('A write to the key-value storage failed', { cause });
    }
}

/** Maps error codes to the text that the user sees. */
export type ErrorTexts = Partial<Record<string, string>>;

const DEFAULT_ERROR_TEXTS: ErrorTexts = {
    validation_failed: 'Something in this entry is not valid',
    unauthorized: 'Please sign in again',
    forbidden: 'You are not allowed to do this',
    not_found: 'This is no longer available to you',
    payload_too_large: 'This is too large to send',
    rate_limited: 'Too many attempts. Wait a moment and try again',
    unavailable: 'The server cannot do this right now. Try again shortly',
};

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
    return error instanceof ApiError && codes.includes(error.code);
}

/** Returns whether repeating the same request later would be refused again. */
export function isPermanentError(error: unknown): boolean {
    return error instanceof ApiError && !hasErrorCode(error, 'unauthorized', 'rate_limited', 'internal', 'unavailable');
}

/** Returns the text that the user sees for error. errorTexts overrides the default text of a code. */
export function describeError(error: unknown, errorTexts: ErrorTexts = {}): string {
    if (error instanceof ConnectionError) return 'No connection, try again';
    if (error instanceof StorageError) return 'Not saved. Free some storage space on this phone';
    const code = error instanceof ApiError ? error.code : 'internal';
    return errorTexts[code] ?? DEFAULT_ERROR_TEXTS[code] ?? 'Something went wrong, try again';
}
