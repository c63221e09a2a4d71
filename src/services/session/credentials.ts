import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppPlatform } from '@platform/AppPlatform';
import { coalesceCalls } from '@util/coalesceCalls';

interface CredentialsState {
    token: string | null;
    /** Tokens of sessions that ended offline. They are kept solely to retry the sign-out. */
    tokensToRevoke: string[];
}

/** The bearer tokens, in memory and in the phone's encrypted storage. */
export interface Credentials {
    store: StoreApi<CredentialsState>;
    getToken(): string | null;
    restoreTokens(): Promise<void>;
    /** Applies changes at once, and resolves when they are stored. */
    updateTokens(changes: Partial<CredentialsState>): Promise<void>;
}

const CREDENTIALS_KEY = 'credentials';
const INSTALLATION_KEY = 'installation';

export function createCredentials({ storage, secrets }: Pick<AppPlatform, 'storage' | 'secrets'>): Credentials {
    const store = createStore<CredentialsState>(() => ({ token: null, tokensToRevoke: [] }));
    const writeTokens = coalesceCalls(() => secrets.writeSecret(CREDENTIALS_KEY, JSON.stringify(store.getState())));
    return {
        store,
        getToken: () => store.getState().token,
        async restoreTokens() {
            const isNewInstallation = (await storage.readEntries(INSTALLATION_KEY)).length === 0;
            const secret = await secrets.readSecret(CREDENTIALS_KEY);
            const { token, tokensToRevoke }: CredentialsState = secret ? JSON.parse(secret) : store.getInitialState();
            if (isNewInstallation && token) {
                // The iOS keychain kept the token of a previous installation. Revoking it also ends its sharing.
                store.setState({ token: null, tokensToRevoke: [...tokensToRevoke, token] });
                await writeTokens();
            } else {
                store.setState({ token, tokensToRevoke });
            }
            if (isNewInstallation) await storage.writeEntries([[INSTALLATION_KEY, 'true']]);
        },
        updateTokens(changes) {
            store.setState(changes);
            return writeTokens();
        },
    };
}
