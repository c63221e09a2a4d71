import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/scripts/chromium';

export default defineConfig({
    globalSetup: './e2e/support/startPreviewServer.ts',
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { launchOptions: CHROMIUM_LAUNCH_OPTIONS, actionTimeout: 30_000 },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    ],
});
