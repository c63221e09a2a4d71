/**
 * Wraps operation so that its runs never overlap. All calls made during a run share one further run, so each call
 * resolves after a run that started later than the call.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
    let lastRun: Promise<void> = Promise.resolve();
    let isRunQueued = false;

    function startRun(): Promise<void> {
        isRunQueued = false;
        return operation();
    }

    return () => {
        if (!isRunQueued) {
            isRunQueued = true;
            lastRun = lastRun.then(startRun, startRun);
        }
        return lastRun;
    };
}
