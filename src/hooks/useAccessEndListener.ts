import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls listener when the session or the membership ends, both of which replace every open screen. */
export function useAccessEndListener(listener: () => void): void {
    const { lifecycle } = useServices();
    const callListener = useEffectEvent(listener);
    useEffect(() => lifecycle.sessionEnding.addListener(() => callListener()), [lifecycle]);
    useEffect(() => lifecycle.membershipEnding.addListener(() => callListener()), [lifecycle]);
}
