import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the server's time, and renders the caller again every intervalMs and when the app returns. */
export function useNowMs(intervalMs: number): number {
    const { clock, lifecycle } = useServices();
    const [nowMs, setNowMs] = useState(clock.getNowMs);

    useEffect(() => {
        const updateTime = (): void => setNowMs(clock.getNowMs());
        const timer = setInterval(updateTime, intervalMs);
        const unsubscribe = lifecycle.enteredForeground.addListener(updateTime);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [clock, lifecycle, intervalMs]);

    return nowMs;
}
