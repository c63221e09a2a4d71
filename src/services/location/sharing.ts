import type { StoreApi } from 'zustand/vanilla';

import type { LocationReading } from '@platform/location';
import { createEmitter, type Emitter } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { TeamService } from '../team/teamService';
import { discardFutureReading, isFixDue } from './readings';
import { createSharingSender } from './sharingSender';
import { INITIAL_SHARING_STATE, type SharingState } from './sharingState';

/** The stored switch and the fixes that are sent while it is on. Nothing on the server turns it on. */
export interface Sharing {
    store: StoreApi<SharingState>;
    ended: Emitter;
    /** Takes effect at once, also offline. It resolves when the value is stored, before the server is told. */
    setSwitch(isSharingOn: boolean): Promise<void>;
    /** Applies the sending rule to readings, which must be in order, and sends the newest fix that it selects. */
    shareReadings(readings: LocationReading[]): Promise<void>;
}

interface Dependencies extends CoreServices {
    team: TeamService;
    notifications: NotificationService;
    onSwitchChange(): Promise<void>;
}

export function createSharing(dependencies: Dependencies): Sharing {
    const { cache, credentials, lifecycle, notifications, profile, sync, team, onSwitchChange } = dependencies;
    const store = cache.createStore('sharing', INITIAL_SHARING_STATE);
    const sender = createSharingSender({ ...dependencies, store, onRefusal: handleRefusal });
    const ended = createEmitter();

    function applySwitch(changes: Pick<SharingState, 'isSharingOn' | 'isSwitchPending'>): Promise<void> {
        store.setState({ ...changes, fix: null, isFixPending: false, nextAttemptAtMs: 0 });
        return onSwitchChange();
    }

    /** Sends nothing, because "off" would also end the sharing of the user's other phone. */
    function stopLocally(): Promise<void> {
        return applySwitch({ isSharingOn: false, isSwitchPending: false });
    }

    async function handleRefusal(): Promise<void> {
        await Promise.all([stopLocally(), ended.emitEvent(), sync.refreshCollection('me')]);
        if (!profile.getFarmId()) return;
        await notifications.alertUser({
            kind: 'info',
            title: 'This phone stopped sharing',
            text: 'Location sharing was changed on your other phone.',
        });
    }

    lifecycle.sessionEnding.addListener(stopLocally);
    lifecycle.membershipEnding.addListener(stopLocally);
    lifecycle.restored.addListener(async () => {
        // The app was killed during a sign-out, or restored from a backup, which holds no token.
        if (store.getState().isSharingOn && !credentials.getToken()) await stopLocally();
    });

    return {
        store,
        ended,
        async setSwitch(isSharingOn) {
            const userId = profile.getUserId();
            if (!userId || isSharingOn === store.getState().isSharingOn) return;
            const trackingChange = applySwitch({ isSharingOn, isSwitchPending: true });
            void sender.sendImmediately();
            if (isSharingOn) {
                store.setState({ hasSharedBefore: true });
            } else {
                team.fixes.removeRecord(userId);
                await ended.emitEvent();
            }
            await Promise.all([trackingChange, cache.flushChanges()]);
        },
        async shareReadings(readings) {
            if (!store.getState().isSharingOn) return;
            const initialState = store.getState();
            const previousFix = discardFutureReading(initialState.fix, readings, Date.now());
            const fix = readings.reduce((last, reading) => (isFixDue(reading, last) ? reading : last), previousFix);
            if (fix !== previousFix) store.setState({ fix, isFixPending: true, nextAttemptAtMs: 0 });
            await sender.sendDueChanges();
            // A background process can end before the cache's write timer fires.
            if (store.getState() !== initialState) await cache.flushChanges();
        },
    };
}
