import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppPlatform } from '@platform/AppPlatform';
import { createServices, type Services } from '@services/createServices';

import App from './App';

/** An entry point calls this synchronously, because a background start must find its tasks defined without rendering. */
export function registerApp(platform: AppPlatform): Services {
    const services = createServices(platform);
    void preventAutoHideAsync();
    registerRootComponent(() => <App services={services} />);
    return services;
}
