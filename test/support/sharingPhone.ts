import type { LocationSystemState } from '@dev/simulatedLocation';
import type { LocationReading } from '@platform/location';
import { createServices } from '@services/createServices';

import { createReading } from '../fakes/location';
import { createFakeNetwork } from '../fakes/network';
import { createFakePlatform } from '../fakes/platform';

const ME = { user: { id: 'tom' }, farm: { id: 'farm' }, membership: { userId: 'tom', farmId: 'farm' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts a member's services on fake timers and a fake network. putSharing and postLocation receive request bodies. */
export async function startFakePhone(systemState: Partial<LocationSystemState> = {}) {
    const putSharing = jest.fn();
    const postLocation = jest.fn();
    const platform = createFakePlatform(
        createFakeNetwork({
            'GET /me': () => ME,
            'PUT /me/sharing': async (request) => putSharing(await request.json()),
            'POST /locations': async (request) => postLocation(await request.json()),
        }),
    );
    platform.location.store.setState(systemState);
    const services = createServices(platform);
    await services.runtime.startServices();
    await services.session.startSession({ token: 'token', user: ME.user });
    await jest.advanceTimersByTimeAsync(0);
    return {
        ...services,
        platform,
        putSharing,
        postLocation,
        getTrackingMode: () => platform.location.store.getState().trackingMode,
        /** Moves the clock on by elapsedMs without running a timer, as Android does in the background. */
        emitReading({ elapsedMs = 2000, ...overrides }: Partial<LocationReading> & { elapsedMs?: number } = {}) {
            jest.setSystemTime(Date.now() + elapsedMs);
            return platform.location.emitReadings([createReading(overrides)]);
        },
        /** Ends the process with its timers, and returns the unstarted services of a new one. */
        replaceProcess() {
            jest.clearAllTimers();
            return createServices(platform);
        },
    };
}

export async function startSharingPhone(systemState: Partial<LocationSystemState> = {}) {
    const phone = await startFakePhone(systemState);
    await phone.location.enableSharing();
    await jest.advanceTimersByTimeAsync(0);
    return phone;
}
