import { useEffect, useReducer } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';

import type { LocationFix } from '@api/schema';
import { useServices } from '@hooks/useServices';
import { getFixAgeMs } from '@util/fixAge';

/**
 * Returns the age of fix by the server's clock, or 0 without a fix. While the screen is focused, it renders the caller
 * again whenever the age passes a multiple of resolutionMs.
 */
export function useFixAgeMs(fix: LocationFix | undefined, resolutionMs: number = millisecondsInMinute): number {
    const { clock, lifecycle } = useServices();
    const isFocused = useIsFocused();
    const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
    const ageMs = fix ? getFixAgeMs(fix, clock.getNowMs()) : 0;

    useEffect(() => {
        if (!fix || !isFocused) return;
        const timer = setTimeout(requestRender, resolutionMs - (ageMs % resolutionMs) + 1);
        return () => clearTimeout(timer);
    });

    // Timers are suspended in the background.
    useEffect(() => lifecycle.enteredForeground.addListener(requestRender), [lifecycle]);

    return ageMs;
}
