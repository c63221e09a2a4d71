import { WebSocket as BrowserTransport } from 'engine.io-client';

import type { AppPlatform } from '@platform/AppPlatform';
import type { Network } from '@platform/network';

import DemoSignIn from '../demo/DemoSignIn';
import { createSwitchableNetwork } from '../switchableNetwork';
import { deviceStore } from './deviceStore';
import { SERVER_URL } from './serverUrl';
import { createPreviewDatePicker } from './standIns/datePicker';
import { createPreviewDevice } from './standIns/device';
import { createPreviewLocationSource } from './standIns/location';
import { createPreviewMapAdapter } from './standIns/map';
import { createPreviewNotifier } from './standIns/notifier';
import { createPreviewPasskeyClient } from './standIns/passkeys';
import { createPreviewPhotoSource } from './standIns/photos';
import { createPreviewSecretStorage, createPreviewStorage } from './standIns/storage';

function createPreviewNetwork(): Network {
    const network = createSwitchableNetwork(SERVER_URL, BrowserTransport);
    network.setOnline(!deviceStore.getState().isAirplaneMode);
    deviceStore.subscribe(({ isAirplaneMode }) => network.setOnline(!isAirplaneMode));
    return network;
}

export function createPreviewPlatform(): AppPlatform {
    return {
        datePicker: createPreviewDatePicker(),
        device: createPreviewDevice(),
        location: createPreviewLocationSource(),
        map: createPreviewMapAdapter(),
        network: createPreviewNetwork(),
        notifier: createPreviewNotifier(),
        passkeys: createPreviewPasskeyClient(),
        photos: createPreviewPhotoSource(),
        secrets: createPreviewSecretStorage(),
        storage: createPreviewStorage(),
        SignInFooter: deviceStore.getState().showsDemoSignIn ? DemoSignIn : undefined,
    };
}
