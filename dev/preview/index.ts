import { registerRootComponent } from 'expo';

import { registerApp } from '@app/registerApp';

import { createPreviewPlatform } from './createPreviewPlatform';
import { deviceStore } from './deviceStore';
import PreviewShell from './shell/PreviewShell';
import { playReadings } from './standIns/location';

const MIN_SHELL_WIDTH = 900;

// The shell loads this page again in a frame of a phone's width, which runs the app.
if (window.innerWidth >= MIN_SHELL_WIDTH) registerRootComponent(PreviewShell);
else window.headland = { deviceStore, playReadings, services: registerApp(createPreviewPlatform()) };
