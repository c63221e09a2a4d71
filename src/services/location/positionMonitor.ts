import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationReading } from '@platform/location';

import { discardFutureReading, isAccurateReading, selectNewReadings, selectPosition } from './readings';

export interface PositionState {
    /** The latest reading. Its accuracy is above 50 m only while the signal is weak. */
    position: LocationReading | null;
    /** True while readings are missing, or all too inaccurate to be sent. */
    hasWeakSignal: boolean;
}

/** The phone's own position, in memory only. */
export interface PositionMonitor {
    store: StoreApi<PositionState>;
    /** Updates the position, and returns the readings that are new, oldest first. */
    acceptReadings(readings: LocationReading[]): LocationReading[];
    /** Returns null if the position is too old to say where the phone is now. */
    getRecentPosition(): LocationReading | null;
    clearPosition(): void;
    clearStalePosition(): void;
}

const MAX_POSITION_AGE_MS = 60_000;

export function createPositionMonitor(): PositionMonitor {
    const store = createStore<PositionState>(() => ({ position: null, hasWeakSignal: false }));
    let latestReading: LocationReading | null = null;

    function getRecentPosition(): LocationReading | null {
        const { position } = store.getState();
        return position && Date.now() - position.timestampMs <= MAX_POSITION_AGE_MS ? position : null;
    }

    function clearPosition(): void {
        store.setState(store.getInitialState());
    }

    return {
        store,
        getRecentPosition,
        clearPosition,
        acceptReadings(readings) {
            const newReadings = selectNewReadings(readings, discardFutureReading(latestReading, readings, Date.now()));
            const position = newReadings.reduce(selectPosition, store.getState().position);
            latestReading = newReadings.at(-1) ?? latestReading;
            if (position && position !== store.getState().position) {
                store.setState({ position, hasWeakSignal: !isAccurateReading(position) });
            }
            return newReadings;
        },
        clearStalePosition() {
            if (!getRecentPosition()) clearPosition();
        },
    };
}
