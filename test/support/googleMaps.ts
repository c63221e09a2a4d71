import { UIManager } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';
import type { Region } from 'react-native-maps';

// Import this module before react-native-maps, which then runs its real JavaScript over mocked native views.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));
jest.mocked(UIManager.hasViewManagerConfig).mockImplementation((name) => name === 'AIRGoogleMap');

function findNativeViews(propName: string) {
    return screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && propName in props);
}

export function getNativeMap() {
    return findNativeViews('initialRegion')[0];
}

export function getNativeMarkers() {
    return findNativeViews('tracksViewChanges');
}

export function getNativePolylines() {
    return findNativeViews('strokeColor');
}

/** The map mounts its children only after this event. */
export function emitMapReady() {
    fireEvent(getNativeMap(), 'mapReady');
}

export function emitCameraIdle(region: Region) {
    fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent: { region } });
}
