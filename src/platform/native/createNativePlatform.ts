import type { AppPlatform } from '../AppPlatform';
import { createNativeDatePicker } from './datePicker';
import { createNativeDevice } from './device';
import { createNativeLocationSource } from './location';
import { createNativeMapAdapter } from './map';
import { createNativeNetwork } from './network';
import { createNativeNotifier } from './notifier';
import { createNativePasskeyClient } from './passkeys';
import { createNativePhotoSource } from './photos';
import { createNativeSecretStorage, createNativeStorage } from './storage';

export function createNativePlatform(): AppPlatform {
    const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
    if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the bundle was built');
    return {
        datePicker: createNativeDatePicker(),
        device: createNativeDevice(),
        location: createNativeLocationSource(),
        map: createNativeMapAdapter(),
        network: createNativeNetwork(serverUrl),
        notifier: createNativeNotifier(),
        passkeys: createNativePasskeyClient(),
        photos: createNativePhotoSource(),
        secrets: createNativeSecretStorage(),
        storage: createNativeStorage(),
    };
}
