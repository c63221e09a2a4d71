import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The hidden address bar popups cost over a second of CPU for each window. The flag replaces Playwright's own, so it
// also lists the features that would contact other hosts.
const DISABLED_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'AimEnabled',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
];

function findChromium(): string {
    const path =
        process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path) throw new Error('Chromium was not found on PATH: install it, or set CHROMIUM_PATH');
    return path;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join(',')}`],
};
