import { readDeletionResponse, readResponse } from '@api/httpClient';
import type { Passkey } from '@api/schema';
import type { PasskeyFailure } from '@platform/passkeys';

import type { CoreServices } from '../core/coreServices';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';

/** A failure of the system's dialog is shown as a notice, unless the user cancelled. A failed request rejects. */
export interface PasskeyService {
    collection: CachedCollection<Passkey>;
    signInWithPasskey(): Promise<void>;
    addPasskey(): Promise<void>;
    removePasskey(id: string): Promise<void>;
}

const FAILURE_NOTICES: Record<Exclude<PasskeyFailure, 'cancelled'>, { title: string; text: string }> = {
    noPasskey: { title: 'No passkey on this phone', text: 'Sign in with a code, then add a passkey under More.' },
    alreadyRegistered: { title: 'This phone already has your passkey', text: 'Use it the next time you sign in.' },
    biometricsUnavailable: {
        title: 'Passkeys need Face ID or Touch ID',
        text: 'Turn it on in Settings, then try again.',
    },
    unsupported: { title: 'This phone cannot use passkeys', text: 'You can always sign in with a code.' },
    unknown: { title: 'The passkey did not work', text: 'Try again. You can always sign in with a code.' },
};

export function createPasskeyService(core: CoreServices): PasskeyService {
    const { api, notices, platform, session } = core;
    const collection = createCachedCollection<Passkey>(core, {
        name: 'passkeys',
        getId: (passkey) => passkey.id,
        fetchPage: ({ headers }) => api.GET('/me/passkeys', { headers }),
    });

    function reportFailure(failure: PasskeyFailure): void {
        if (failure !== 'cancelled') notices.showNotice({ kind: 'error', ...FAILURE_NOTICES[failure] });
    }

    return {
        collection,
        async signInWithPasskey() {
            const { options } = await readResponse(api.POST('/auth/passkey/request'));
            const result = await platform.passkeys.getAssertion(options);
            if ('failure' in result) return reportFailure(result.failure);
            await session.startSession(await readResponse(api.POST('/auth/passkey/verify', { body: result })));
        },
        async addPasskey() {
            const { options } = await readResponse(api.POST('/me/passkey-challenges'));
            const result = await platform.passkeys.createCredential(options);
            if ('failure' in result) return reportFailure(result.failure);
            const body = { name: platform.passkeys.getDeviceName(), credential: result.credential };
            collection.putRecord(await readResponse(api.POST('/me/passkeys', { body })));
            notices.showNotice({ kind: 'success', title: 'Passkey added' });
        },
        async removePasskey(id) {
            await readDeletionResponse(api.DELETE('/me/passkeys/{id}', { params: { path: { id } } }));
            collection.removeRecord(id);
        },
    };
}
