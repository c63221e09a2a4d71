import type { AppPlatform } from '@platform/AppPlatform';
import type { LocationAccess, LocationReading, TrackingMode } from '@platform/location';
import { coalesceCalls } from '@util/coalesceCalls';
import type { Unsubscribe } from '@util/emitter';

import { canReadPosition } from './locationProblem';

interface TrackingTarget {
    access: LocationAccess | null;
    mode: TrackingMode;
    isSharingOn: boolean;
    isPositionWatched: boolean;
}

/** Runs the tracking task, a foreground watch or neither. Starts and stops never overlap, and never reject. */
export interface Tracker {
    applyTarget(): Promise<void>;
    /** Also starts a running task again, because the system may have restored it with incomplete options. */
    restartTracking(): Promise<void>;
    stopWatch(): void;
}

interface Dependencies {
    platform: Pick<AppPlatform, 'location' | 'device'>;
    getTarget(): TrackingTarget;
    onReading(reading: LocationReading): Promise<void>;
}

export function createTracker({ platform: { location, device }, getTarget, onReading }: Dependencies): Tracker {
    // The task outlives the process, so its state is unknown until this process has started or stopped it.
    let taskState: TrackingMode | 'stopped' | 'unknown' = 'unknown';
    let watch: { mode: TrackingMode; unsubscribe: Unsubscribe } | null = null;

    async function updateTask(): Promise<void> {
        const { access, mode, isSharingOn } = getTarget();
        if (!isSharingOn || access?.isBackgroundAllowed === false) {
            if (taskState !== 'stopped') await location.stopTracking();
            taskState = 'stopped';
        } else if (access?.areServicesEnabled === false) {
            taskState = 'unknown';
        } else if (taskState !== mode && canReadPosition(access) && device.isInForeground()) {
            await location.startTracking(mode);
            taskState = mode;
        }
    }

    async function updateWatch(): Promise<void> {
        const { access, mode, isSharingOn, isPositionWatched } = getTarget();
        const needsReadings = (isSharingOn || isPositionWatched) && taskState !== mode;
        const needsWatch = needsReadings && canReadPosition(access) && device.isInForeground();
        if (!needsWatch || watch?.mode !== mode) stopWatch();
        if (needsWatch) watch ??= { mode, unsubscribe: await location.watchReadings(mode, onReading) };
    }

    function stopWatch(): void {
        watch?.unsubscribe();
        watch = null;
    }

    // After a failed start the watch takes over, and the next change or foreground tries the task again.
    const applyTarget = coalesceCalls(async () => {
        await updateTask().catch((error: unknown) => console.warn('Tracking task update failed', error));
        await updateWatch().catch((error: unknown) => console.warn('Position watch update failed', error));
    });

    return {
        applyTarget,
        stopWatch,
        restartTracking() {
            taskState = 'unknown';
            return applyTarget();
        },
    };
}
