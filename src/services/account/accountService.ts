import { readResponse } from '@api/httpClient';
import type { ProfileUpdate } from '@api/schema';

import type { CoreServices } from '../core/coreServices';

export interface AccountService {
    /** Needs a connection. */
    updateProfile(update: ProfileUpdate): Promise<void>;
}

export function createAccountService({ api, profile }: CoreServices): AccountService {
    return {
        async updateProfile(update) {
            await readResponse(api.PATCH('/me', { body: update }));
            await profile.refreshProfile();
        },
    };
}
