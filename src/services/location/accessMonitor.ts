import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@platform/location';

import type { CoreServices } from '../core/coreServices';

/** What the system allows the app to know of its position. */
export interface AccessMonitor {
    /** access is null until the app has been in the foreground. */
    store: StoreApi<{ access: LocationAccess | null }>;
    refreshAccess(): Promise<LocationAccess>;
    requestForegroundAccess(): Promise<LocationAccess>;
    /** Prompts once per installation. After a refusal, only the system settings can grant it. */
    requestBackgroundAccess(): Promise<void>;
}

export function createAccessMonitor({ platform, cache }: Pick<CoreServices, 'platform' | 'cache'>): AccessMonitor {
    const store = createStore<{ access: LocationAccess | null }>(() => ({ access: null }));
    // After a restart, iOS reports a refused "Always" as undetermined.
    const promptStore = cache.createStore('locationPrompts', { wasBackgroundRequested: false }, { scope: 'device' });

    async function refreshAccess(): Promise<LocationAccess> {
        const access = await platform.location.getAccess();
        if (!isEqual(access, store.getState().access)) store.setState({ access });
        return access;
    }

    return {
        store,
        refreshAccess,
        async requestForegroundAccess() {
            await platform.location.requestForegroundPermission();
            return refreshAccess();
        },
        async requestBackgroundAccess() {
            if (promptStore.getState().wasBackgroundRequested) return;
            promptStore.setState({ wasBackgroundRequested: true });
            await platform.location.requestBackgroundPermission();
            await refreshAccess();
        },
    };
}
