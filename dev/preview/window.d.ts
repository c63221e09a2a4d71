import type { Services } from '@services/createServices';

import type { deviceStore } from './deviceStore';
import type { playReadings } from './standIns/location';

declare global {
    interface Window {
        /** How the development panel and the end-to-end tests reach the simulated phone. */
        headland: { deviceStore: typeof deviceStore; playReadings: typeof playReadings; services: Services };
    }
}
