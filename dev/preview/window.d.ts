import type { Services } from '@services/createServices';

import type { deviceStore } from './deviceStore';

declare global {
    interface Window {
        /** How the development panel and the end-to-end tests reach the simulated phone. */
        headland: { deviceStore: typeof deviceStore; services: Services };
    }
}
