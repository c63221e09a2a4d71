import { useStore } from 'zustand';

import type { Recording, SessionIdentity } from '@services/recording/recording';

import { useServices } from './useServices';

/** Returns this phone's recording. It renders the caller for every reading, so call it in a leaf. */
export function useActiveRecording(): Recording | null {
    return useStore(useServices().recording.store, (state) => state.recording);
}

/** Returns the constant part of this phone's recording. */
export function useRecordedSessionIdentity(): SessionIdentity | undefined {
    return useStore(useServices().recording.store, (state) => state.recording?.session);
}

export function useIsRecording(): boolean {
    return useRecordedSessionIdentity() !== undefined;
}
