import { emitCameraIdle, emitMapReady, getNativeMap } from '@test/support/googleMaps';

import { Dimensions, Platform } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { CENTER, NATIVE_CENTER, REGION, renderGoogleMap } from '@test/support/renderGoogleMap';

import packageJson from '../../../package.json';
import { createNativeMapAdapter } from './map';

function getMapInstance() {
    return screen.UNSAFE_getByType(MapView).instance;
}

afterEach(() => jest.clearAllMocks());

test("react-native-maps is pinned above the SDK's version, whose Android map removes the wrong marker", () => {
    expect(packageJson.dependencies['react-native-maps']).toBe('1.29.11');
    expect(packageJson.expo.install.exclude).toContain('react-native-maps');
});

describe('availability', () => {
    const keyVariable = `EXPO_PUBLIC_GOOGLE_MAPS_${Platform.OS.toUpperCase()}_API_KEY`;
    afterEach(() => delete process.env[keyVariable]);

    test.each([
        ['key', true],
        ['', false],
    ])('with the API key "%s", isAvailable is %s', (apiKey, expectedAvailability) => {
        process.env[keyVariable] = apiKey;

        expect(createNativeMapAdapter().isAvailable).toBe(expectedAvailability);
    });
});

describe('map', () => {
    test("it uses Google, without Android's toolbar and camera move on a marker tap", () => {
        renderGoogleMap();

        expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
            provider: 'google',
            toolbarEnabled: false,
            moveOnMarkerPress: false,
        });
    });

    test.each([
        ['satellite', 'hybrid'],
        ['standard', 'standard'],
    ] as const)('the %s layer is the map type %s', (layer, expectedMapType) => {
        renderGoogleMap({ layer });

        expect(getNativeMap().props.mapType).toBe(expectedMapType);
    });

    test("the padding, which positions Google's logo, is passed on", () => {
        renderGoogleMap();

        expect(getNativeMap().props.mapPadding).toEqual({ top: 24, bottom: 200, left: 0, right: 0 });
    });

    test('a map that is not interactive disables its gestures', () => {
        renderGoogleMap({ isInteractive: false });

        expect(getNativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
    });

    test("the dark theme is the map's interface style", () => {
        renderGoogleMap({ isDarkTheme: true });

        expect(getNativeMap().props.userInterfaceStyle).toBe('dark');
    });

    test.each([
        ['a change of theme', [{ isDarkTheme: true }]],
        ['a return to its screen', [{ isFocused: false }, { isFocused: true }]],
    ])('%s mounts a new map only on Android', (_, changes) => {
        const { updateProps } = renderGoogleMap();
        const firstMap = getMapInstance();

        changes.forEach(updateProps);

        expect(getMapInstance() !== firstMap).toBe(Platform.OS === 'android');
    });

    test('it stays mounted while another screen opens over it', () => {
        const { updateProps } = renderGoogleMap();
        const firstMap = getMapInstance();

        updateProps({ isFocused: false });

        expect(getMapInstance() === firstMap).toBe(true);
    });

    test('a new map starts at the last region', () => {
        const { updateProps } = renderGoogleMap();
        emitCameraIdle(REGION);

        updateProps({ isDarkTheme: true });

        expect(getNativeMap().props.initialRegion).toEqual(REGION);
    });

    test('a camera move right after a return to its screen reaches a map that is ready', () => {
        const readyStates: boolean[] = [];
        jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(() => {
            readyStates.push(getMapInstance().state.isReady);
        });
        const { ref, updateProps } = renderGoogleMap({ isFocused: false });
        updateProps({ isFocused: true });

        ref.current?.moveCamera({ center: CENTER }, false);
        emitMapReady();

        expect(readyStates).toEqual([true]);
    });

    test('more bottom padding moves the center north by half of it, which keeps the imagery in place', () => {
        const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
        const { updateProps } = renderGoogleMap();
        const longitudeDelta = Dimensions.get('window').width / 1000;
        const region = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta };
        emitCameraIdle(region);

        updateProps({ padding: { top: 24, bottom: 300 } });

        expect(setCamera).toHaveBeenCalledWith({ center: { latitude: expect.closeTo(0.05, 6), longitude: 0 } });
    });

    test('a change of padding does not set a moving camera back', () => {
        const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
        const { updateProps } = renderGoogleMap();
        emitCameraIdle(REGION);
        fireEvent(getNativeMap(), 'regionChangeStart', { nativeEvent: { region: REGION } });

        updateProps({ padding: { top: 24, bottom: 300 } });

        expect(setCamera).not.toHaveBeenCalled();
    });

    test.each([
        ['animateCamera', true],
        ['setCamera', false],
    ] as const)('moveCamera calls %s if isAnimated is %s', (methodName, isAnimated) => {
        const method = jest.spyOn(MapView.prototype, methodName).mockImplementation();
        const { ref } = renderGoogleMap();

        ref.current?.moveCamera({ center: CENTER, zoom: 16 }, isAnimated);

        expect(method).toHaveBeenCalledWith({ center: NATIVE_CENTER, zoom: 16 });
    });

    test.each([
        ['press', 'onPress', { coordinate: NATIVE_CENTER }],
        ['longPress', 'onLongPress', { coordinate: NATIVE_CENTER }],
        ['regionChangeComplete', 'onCameraIdle', { region: REGION }],
    ] as const)('the %s event calls %s with its position', (eventName, handlerName, nativeEvent) => {
        const handlers = renderGoogleMap();

        fireEvent(getNativeMap(), eventName, { nativeEvent });

        expect(handlers[handlerName]).toHaveBeenCalledWith(CENTER);
    });

    test.each(['polyline-press', 'marker-press'])('a press with the action %s is not a tap on the map', (action) => {
        const { onPress } = renderGoogleMap();

        fireEvent(getNativeMap(), 'press', { nativeEvent: { action, coordinate: NATIVE_CENTER } });

        expect(onPress).not.toHaveBeenCalled();
    });

    test.each([
        [true, 1],
        [false, 0],
    ])('a camera move with isGesture %s calls onGesture %d times', (isGesture, expectedCallCount) => {
        const { onGesture } = renderGoogleMap();

        fireEvent(getNativeMap(), 'regionChangeStart', { nativeEvent: { region: REGION, isGesture } });

        expect(onGesture).toHaveBeenCalledTimes(expectedCallCount);
    });
});
