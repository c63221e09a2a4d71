import { hasErrorCode } from '@api/errors';
import { createHttpClient, type HttpClient, readResponse } from '@api/httpClient';
import type { Session } from '@api/schema';
import { coalesceCalls } from '@util/coalesceCalls';

import type { CoreServices } from '../core/coreServices';

export interface SessionService {
    requestCode(email: string): Promise<void>;
    verifyCode(email: string, code: string): Promise<void>;
    startSession(session: Session): Promise<void>;
    /** Ends the session at once, also offline, and discards unsent changes. */
    signOut(): Promise<void>;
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
    // A code is single-use. If the connection fails after its verification, the retry continues from here.
    let verification: { email: string; code: string; session: Session } | null = null;

    function createClientWithToken(token: string): HttpClient {
        return createHttpClient({ network: platform.network, getToken: () => token });
    }

    async function startSession({ token }: Session): Promise<void> {
        const me = await readResponse(createClientWithToken(token).GET('/me'));
        await outbox.discardItems((item) => item.userId !== me.user.id);
        await cache.resetStores('account', 'farm');
        profile.store.setState({ me });
        await cache.flushChanges();
        await credentials.updateTokens({ token });
        await lifecycle.sessionStarted.emitEvent();
    }

    async function endSession(tokensToRevoke: string[]): Promise<void> {
        await Promise.all([
            credentials.updateTokens({ token: null, tokensToRevoke }),
            lifecycle.sessionEnding.emitEvent(),
        ]);
        await cache.resetStores('account', 'farm');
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

    return {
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
            await endSession(token ? [...tokensToRevoke, token] : tokensToRevoke);
            await outbox.discardItems(() => true);
            void revokeEndedSessions();
        },
        async expireSession() {
            const { token, tokensToRevoke } = credentials.store.getState();
            if (token) await endSession(tokensToRevoke);
        },
        revokeEndedSessions,
    };
}
