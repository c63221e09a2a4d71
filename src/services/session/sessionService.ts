import type { StoreApi } from 'zustand/vanilla';

import { ConnectionError, hasErrorCode } from '@api/errors';
import { createHttpClient, type HttpClient, readResponse } from '@api/httpClient';
import type { Session } from '@api/schema';
import { coalesceCalls } from '@util/coalesceCalls';

import type { CoreServices } from '../core/coreServices';

export interface SessionService {
    /** hasExpired is true from the refusal of a token until the next sign-in. */
    store: StoreApi<{ hasExpired: boolean }>;
    requestCode(email: string): Promise<void>;
    verifyCode(email: string, code: string): Promise<void>;
    startSession(session: Session): Promise<void>;
    /** Ends the session at once, also offline, and discards unsent changes. */
    signOut(): Promise<void>;
    /** Deletes the account on the server, and then everything of it on this phone. */
    deleteAccount(): Promise<void>;
    /** Ends a session whose token the server refused. The outbox is kept for the same user's next sign-in. */
    expireSession(): Promise<void>;
    /** Tells the server of sign-outs that it has not yet received. Never rejects for lack of a connection. */
    revokeEndedSessions(): Promise<void>;
}

type Dependencies = Pick<
    CoreServices,
    'platform' | 'api' | 'cache' | 'credentials' | 'profile' | 'outbox' | 'lifecycle'
>;

export function createSessionService(dependencies: Dependencies): SessionService {
    const { platform, api, cache, credentials, profile, outbox, lifecycle } = dependencies;
    const store = cache.createStore('session', { hasExpired: false }, { scope: 'device' });
    // A code is single-use. If the connection fails after its verification, the retry continues from here.
    let verification: { email: string; code: string; session: Session } | null = null;
    // A deletion revokes the token. The phone can learn that before the reply arrives, or instead of a lost reply.
    let isDeletionPending = false;

    function createClientWithToken(token: string | null): HttpClient {
        return createHttpClient({ network: platform.network, getToken: () => token });
    }

    async function startSession({ token }: Session): Promise<void> {
        const me = await readResponse(createClientWithToken(token).GET('/me'));
        await outbox.discardItems((item) => item.userId !== me.user.id);
        await cache.resetStores('account', 'farm');
        profile.store.setState({ me });
        store.setState({ hasExpired: false });
        isDeletionPending = false;
        await cache.flushChanges();
        await credentials.updateTokens({ token });
        await lifecycle.sessionStarted.emitEvent();
    }

    async function endSession(tokensToRevoke: string[] = credentials.store.getState().tokensToRevoke): Promise<void> {
        await Promise.all([
            credentials.updateTokens({ token: null, tokensToRevoke }),
            lifecycle.sessionEnding.emitEvent(),
        ]);
        await cache.resetStores('account', 'farm');
    }

    async function endSessionAndDiscardOutbox(tokensToRevoke?: string[]): Promise<void> {
        await endSession(tokensToRevoke).finally(() => outbox.discardItems(() => true));
    }

    const revokeEndedSessions = coalesceCalls(async () => {
        for (const token of credentials.store.getState().tokensToRevoke) {
            try {
                await readResponse(createClientWithToken(token).POST('/auth/sign-out'));
            } catch (error) {
                if (!hasErrorCode(error, 'unauthorized')) return;
            }
            const { tokensToRevoke } = credentials.store.getState();
            await credentials.updateTokens({ tokensToRevoke: tokensToRevoke.filter((other) => other !== token) });
        }
    });

    lifecycle.restored.addListener(async () => {
        // The app was killed after a session ended and before its cache was cleared.
        if (credentials.getToken() === null && profile.getUserId() !== null) await endSession();
    });

    return {
        store,
        requestCode: (email) => readResponse(api.POST('/auth/code/request', { body: { email } })),
        async verifyCode(email, code) {
            if (verification?.email !== email || verification.code !== code) {
                const session = await readResponse(api.POST('/auth/code/verify', { body: { email, code } }));
                verification = { email, code, session };
            }
            await startSession(verification.session);
            verification = null;
        },
        startSession,
        async signOut() {
            const { token, tokensToRevoke } = credentials.store.getState();
            try {
                await endSessionAndDiscardOutbox(token ? [...tokensToRevoke, token] : tokensToRevoke);
            } finally {
                void revokeEndedSessions();
            }
        },
        async deleteAccount() {
            const isRetry = isDeletionPending;
            isDeletionPending = true;
            try {
                await readResponse(createClientWithToken(credentials.getToken()).DELETE('/me'));
            } catch (error) {
                isDeletionPending = error instanceof ConnectionError;
                const isAlreadyDeleted = isRetry && hasErrorCode(error, 'unauthorized');
                if (!isAlreadyDeleted) throw error;
            }
            await endSessionAndDiscardOutbox();
        },
        async expireSession() {
            if (credentials.getToken() === null) return;
            if (isDeletionPending) return endSessionAndDiscardOutbox();
            store.setState({ hasExpired: true });
            await endSession();
        },
        revokeEndedSessions,
    };
}
