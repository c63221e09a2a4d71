import type { Network } from '@platform/network';

import { createFakeDatePicker } from './datePicker';
import { createFakeDevice } from './device';
import { createFakeLocationSource } from './location';
import { createFakeMapAdapter } from './map';
import { createFakeNotifier } from './notifier';
import { createFakePasskeyClient } from './passkeys';
import { createFakePhotoSource } from './photos';
import { createFakeSecretStorage, createFakeStorage } from './storage';

export function createFakePlatform<TestNetwork extends Network>(network: TestNetwork) {
    const device = createFakeDevice();
    return {
        datePicker: createFakeDatePicker(),
        device,
        location: createFakeLocationSource(device),
        map: createFakeMapAdapter(),
        network,
        notifier: createFakeNotifier(),
        passkeys: createFakePasskeyClient(),
        photos: createFakePhotoSource(),
        secrets: createFakeSecretStorage(),
        storage: createFakeStorage(),
    };
}
