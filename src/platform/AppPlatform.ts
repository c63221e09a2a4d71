import type { ComponentType } from 'react';

import type { DatePicker } from './datePicker';
import type { Device } from './device';
import type { LocationSource } from './location';
import type { MapAdapter } from './map';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { PasskeyClient } from './passkeys';
import type { PhotoSource } from './photos';
import type { KeyValueStorage, SecretStorage } from './storage';

/** Every device capability that the app uses. An entry point constructs it and passes it in. */
export interface AppPlatform {
    datePicker: DatePicker;
    device: Device;
    location: LocationSource;
    map: MapAdapter;
    network: Network;
    notifier: Notifier;
    passkeys: PasskeyClient;
    photos: PhotoSource;
    secrets: SecretStorage;
    storage: KeyValueStorage;
    /** Rendered below the sign-in form. */
    SignInFooter?: ComponentType;
}
