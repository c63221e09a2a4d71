/** Calls a function each time that a period passes without a reset. */
export interface Watchdog {
    resetTimer(): void;
    stopTimer(): void;
}

export function createWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
    let timer: ReturnType<typeof setInterval> | undefined;
    return {
        resetTimer() {
            clearInterval(timer);
            timer = setInterval(onTimeout, timeoutMs);
        },
        stopTimer: () => clearInterval(timer),
    };
}
