import { registerApp } from '@app/registerApp';

import { createPreviewPlatform } from './createPreviewPlatform';
import { deviceStore } from './deviceStore';

window.headland = { deviceStore, services: registerApp(createPreviewPlatform()) };
