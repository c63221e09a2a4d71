import { useState } from 'react';

import { useOwnPosition } from '@hooks/useOwnPosition';
import type { LocationReading } from '@platform/location';

const MAX_READING_AGE_MS = 15_000;

/** Returns the phone's latest reading, unless it was already old when the caller mounted. */
export function useRecentReading(): LocationReading | null {
    const reading = useOwnPosition();
    const [mountedAtMs] = useState(Date.now);
    return reading && reading.timestampMs >= mountedAtMs - MAX_READING_AGE_MS ? reading : null;
}
