import type { LocationReading } from '@platform/location';

/** This phone's "Share my location" switch and what the server has not yet received. It is stored. */
export interface SharingState {
    isSharingOn: boolean;
    /** True once the user has turned sharing on in this farm, and so knows who sees the position. */
    hasSharedBefore: boolean;
    isSwitchPending: boolean;
    /** The newest reading that the sending rule selected. */
    fix: LocationReading | null;
    isFixPending: boolean;
    nextAttemptAtMs: number;
}

export const INITIAL_SHARING_STATE: SharingState = {
    isSharingOn: false,
    hasSharedBefore: false,
    isSwitchPending: false,
    fix: null,
    isFixPending: false,
    nextAttemptAtMs: 0,
};
