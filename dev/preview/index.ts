import { registerApp } from '@app/registerApp';

import { createPreviewPlatform } from './createPreviewPlatform';
import { deviceStore } from './deviceStore';
import { playReadings } from './standIns/location';

window.headland = { deviceStore, playReadings, services: registerApp(createPreviewPlatform()) };
