import { createFakeNetwork } from '@test/fakes/network';
import { createFakePlatform } from '@test/fakes/platform';
import { createOfflineCore } from '@test/support/offlineCore';

import { CONNECT_WAIT_MS } from './runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('returning to the app resynchronizes over HTTP if the socket does not connect', async () => {
    const me = { user: { id: 'anna' }, farm: null, membership: null };
    const getMe = jest.fn(() => me);
    const { platform, runtime, session } = createOfflineCore(
        createFakePlatform(createFakeNetwork({ 'GET /me': getMe })),
    );
    await runtime.startServices();
    await session.startSession({ token: 'token', user: me.user });
    await jest.advanceTimersByTimeAsync(CONNECT_WAIT_MS);
    getMe.mockClear();

    await platform.device.setForeground(true);
    await jest.advanceTimersByTimeAsync(CONNECT_WAIT_MS);

    expect(getMe).toHaveBeenCalledTimes(1);
});
