import { Mutex } from 'async-mutex';

import type { LocationAccess, LocationReading, TrackingMode } from '@platform/location';
import { createEmitter, type Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { Runtime } from '../core/runtime';
import type { NotificationService } from '../notifications/notificationService';
import type { TeamService } from '../team/teamService';
import { type AccessMonitor, createAccessMonitor } from './accessMonitor';
import { canReadPosition } from './locationProblem';
import { createPositionMonitor, type PositionMonitor } from './positionMonitor';
import { SEND_INTERVAL_MS } from './readings';
import { createSharing, type Sharing } from './sharing';
import { createTracker } from './tracker';
import { createWatchdog } from './watchdog';

/** Reads the phone's position and, while the switch is on, shares it with the farm. */
export interface LocationService {
    accessStore: AccessMonitor['store'];
    positionStore: PositionMonitor['store'];
    sharingStore: Sharing['store'];
    requestForegroundAccess(): Promise<LocationAccess>;
    requestBackgroundAccess(): Promise<void>;
    /** Turns the switch on, also offline. It never prompts. */
    enableSharing(): Promise<void>;
    disableSharing(): Promise<void>;
    /** Keeps positionStore current in the foreground, as far as the system allows. It never prompts. */
    watchPosition(): Unsubscribe;
    /** The mode is not stored. A change made in the background takes effect at the next foreground. */
    setTrackingMode(mode: TrackingMode): Promise<void>;
    /**
     * While sharing is on, listener receives each batch of new readings, oldest first and of any accuracy. Its calls
     * never overlap. The background task waits for it, and then sends the outbox's due items.
     */
    addReadingsListener(listener: (readings: LocationReading[]) => Promise<void>): Unsubscribe;
    /** Reports that the user turned sharing off or that the server refused a fix. */
    addSharingEndListener(listener: () => Promise<void>): Unsubscribe;
}

interface Dependencies extends CoreServices {
    runtime: Runtime;
    team: TeamService;
    notifications: NotificationService;
}

export function createLocationService(dependencies: Dependencies): LocationService {
    const { platform, lifecycle, notifications, outbox, runtime } = dependencies;
    const accessMonitor = createAccessMonitor(dependencies);
    const positionMonitor = createPositionMonitor();
    const sharing = createSharing({ ...dependencies, onSwitchChange: handleSwitchChange });
    const watchdog = createWatchdog(SEND_INTERVAL_MS, requestMissingReading);
    const readingBatches = createEmitter<LocationReading[]>();
    const listenerMutex = new Mutex();
    let mode: TrackingMode = 'standard';
    let watcherCount = 0;

    const isSharingOn = (): boolean => sharing.store.getState().isSharingOn;
    const tracker = createTracker({
        platform,
        onReading: (reading) => handleReadings([reading]),
        getTarget: () => ({
            mode,
            access: accessMonitor.store.getState().access,
            isSharingOn: isSharingOn(),
            isPositionWatched: watcherCount > 0,
        }),
    });

    function handleSwitchChange(): Promise<void> {
        if (isSharingOn()) watchdog.resetTimer();
        else watchdog.stopTimer();
        return tracker.applyTarget();
    }

    async function handleReadings(readings: LocationReading[]): Promise<void> {
        const newReadings = positionMonitor.acceptReadings(readings);
        if (!isSharingOn()) return;
        if (newReadings.length > 0) watchdog.resetTimer();
        await Promise.all([sharing.shareReadings(newReadings), notifyListeners(newReadings).then(outbox.sendDueItems)]);
    }

    async function notifyListeners(readings: LocationReading[]): Promise<void> {
        if (readings.length > 0) await listenerMutex.runExclusive(() => readingBatches.emitEvent(readings));
    }

    /** A stationary iPhone can stop delivering, and Android's quick settings disable the services without any event. */
    async function requestMissingReading(): Promise<void> {
        const access = await accessMonitor.refreshAccess();
        if (!canReadPosition(access) || !(access.isBackgroundAllowed || platform.device.isInForeground())) return;
        if (!positionMonitor.getRecentPosition()) positionMonitor.store.setState({ hasWeakSignal: true });
        const reading = await platform.location.getCurrentReading();
        if (reading) await handleReadings([reading]);
    }

    platform.location.defineTrackingTask(async (readings) => {
        await runtime.restoreState();
        if (isSharingOn()) await Promise.all([handleReadings(readings), notifications.fetchIfDue()]);
        else await tracker.restartTracking();
    });
    accessMonitor.store.subscribe(({ access }) => {
        if (!canReadPosition(access)) positionMonitor.clearPosition();
        void tracker.applyTarget();
    });
    lifecycle.enteredForeground.addListener(async () => {
        positionMonitor.clearStalePosition();
        if (isSharingOn()) watchdog.resetTimer();
        await accessMonitor.refreshAccess();
        await tracker.restartTracking();
    });
    lifecycle.enteredBackground.addListener(tracker.applyTarget);
    lifecycle.disposed.addListener(tracker.stopWatch);
    lifecycle.disposed.addListener(watchdog.stopTimer);

    return {
        accessStore: accessMonitor.store,
        positionStore: positionMonitor.store,
        sharingStore: sharing.store,
        requestForegroundAccess: accessMonitor.requestForegroundAccess,
        requestBackgroundAccess: accessMonitor.requestBackgroundAccess,
        addReadingsListener: readingBatches.addListener,
        addSharingEndListener: sharing.ended.addListener,
        async enableSharing() {
            await sharing.setSwitch(true);
            const position = positionMonitor.getRecentPosition();
            if (position) void sharing.shareReadings([position]);
        },
        disableSharing: () => sharing.setSwitch(false),
        watchPosition() {
            if (watcherCount === 0 && !isSharingOn()) positionMonitor.clearStalePosition();
            watcherCount += 1;
            void tracker.applyTarget();
            return () => {
                watcherCount -= 1;
                void tracker.applyTarget();
            };
        },
        setTrackingMode(nextMode) {
            mode = nextMode;
            return tracker.applyTarget();
        },
    };
}
