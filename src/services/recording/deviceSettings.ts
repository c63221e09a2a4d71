import type { Device } from '@platform/device';

import type { LocationService } from '../location/locationService';
import type { RecordingRepository } from './recordingRepository';

/** While there is a recording, raises the rate of readings and, without background permission, keeps the screen on. */
export function bindDeviceSettings(
    recordingStore: RecordingRepository['store'],
    location: LocationService,
    device: Device,
): void {
    let isRecording = false;
    let isKeptAwake = false;

    function updateKeepAwake(): void {
        const needsScreen = isRecording && location.accessStore.getState().access?.isBackgroundAllowed === false;
        if (needsScreen === isKeptAwake) return;
        isKeptAwake = needsScreen;
        device.setKeepAwake(needsScreen).catch((error: unknown) => console.warn('Keep-awake update failed', error));
    }

    location.accessStore.subscribe(updateKeepAwake);
    recordingStore.subscribe(({ recording }) => {
        if (isRecording === (recording !== null)) return;
        isRecording = recording !== null;
        void location.setTrackingMode(isRecording ? 'recording' : 'standard');
        updateKeepAwake();
    });
}
