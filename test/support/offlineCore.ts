import { createCoreServices } from '@services/core/coreServices';
import { createRuntime } from '@services/core/runtime';

import { createFakeNetwork } from '../fakes/network';
import { createFakePlatform } from '../fakes/platform';

/** What a feature's service is built from, without a server. Passing a used platform stands for a restart. */
export function createOfflineCore(platform = createFakePlatform(createFakeNetwork())) {
    const core = createCoreServices(platform);
    const handleNotice = jest.fn();
    core.notices.addListener(handleNotice);
    return { ...core, platform, runtime: createRuntime(core), getNotices: () => handleNotice.mock.calls.flat() };
}
