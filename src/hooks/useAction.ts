import { useRef, useState } from 'react';

import { describeError, type ErrorTexts } from '@api/errors';

import { useServices } from './useServices';

interface Action<Arguments extends unknown[]> {
    /** Does nothing while a previous call is running. Never rejects. */
    runAction(...actionArguments: Arguments): Promise<void>;
    isRunning: boolean;
}

/** Wraps what a control does: tracks its progress, ignores a double tap and shows a failure as a notice. */
export function useAction<Arguments extends unknown[]>(
    action: (...actionArguments: Arguments) => Promise<unknown>,
    errorTexts?: ErrorTexts,
): Action<Arguments> {
    const { notices } = useServices();
    const [isRunning, setIsRunning] = useState(false);
    // A second tap can arrive before the render that disables the control.
    const isRunningRef = useRef(false);

    async function runAction(...actionArguments: Arguments): Promise<void> {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await action(...actionArguments);
        } catch (error) {
            notices.showNotice({ kind: 'error', title: describeError(error, errorTexts) });
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return { runAction, isRunning };
}
