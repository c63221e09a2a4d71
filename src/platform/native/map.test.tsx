import {
    emitCameraIdle,
    emitMapReady,
    getNativeMap,
    getNativeMarkers,
    getNativePolylines,
} from '@test/support/googleMaps';

import { createRef } from 'react';
import { Dimensions, Platform, Text } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Callout, MapMarker } from 'react-native-maps';
import Supercluster from 'supercluster';

import packageJson from '../../../package.json';
import type { ClusteredMarker, MapCluster, MapSurfaceHandle, MapSurfaceProps } from '../map';
import { createNativeMapAdapter } from './map';

const { Surface, Marker, Polyline } = createNativeMapAdapter();

const CENTER = { lat: 52.42, lng: 0.26 };
const NATIVE_CENTER = { latitude: 52.42, longitude: 0.26 };
const DISTANT_POSITION = { lat: 52.425, lng: 0.27 };
const REGION = { ...NATIVE_CENTER, latitudeDelta: 0.02, longitudeDelta: 0.02 };
const LINE = { coordinates: [CENTER, DISTANT_POSITION], color: '#F0C35A', width: 4, zIndex: 1 };

function createMarker(id: string, position = CENTER): ClusteredMarker {
    return {
        id,
        position,
        width: 40,
        height: 50,
        anchor: { x: 0.5, y: 0.4 },
        accessibilityLabel: id,
        children: <Text>{id}</Text>,
    };
}

function renderMap(initialProps: Partial<MapSurfaceProps> = {}) {
    const props = {
        ref: createRef<MapSurfaceHandle>(),
        initialCamera: { center: CENTER, zoom: 15 },
        layer: 'satellite' as const,
        isDarkTheme: false,
        isInteractive: true,
        isFocused: true,
        padding: { top: 24, bottom: 200 },
        clusteredMarkers: [],
        renderCluster: jest.fn(({ id, markerCount }: MapCluster) => (
            <Marker key={id} {...createMarker(`cluster of ${markerCount}`)} />
        )),
        onReady: jest.fn(),
        onPress: jest.fn(),
        onLongPress: jest.fn(),
        onGesture: jest.fn(),
        onCameraIdle: jest.fn(),
    };
    render(<Surface {...props} {...initialProps} />);
    emitMapReady();
    const updateProps = (changes: Partial<MapSurfaceProps>) =>
        screen.rerender(<Surface {...props} {...initialProps} {...changes} />);
    return { ...props, updateProps };
}

function getMapInstance() {
    return screen.UNSAFE_getByType(MapView).instance;
}

function getMarkerTitles() {
    return getNativeMarkers()
        .map((marker) => marker.props.title)
        .sort();
}

function getMarkerRootView() {
    return getNativeMarkers()[0].findAllByProps({ collapsable: false })[0];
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
        renderMap();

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
        renderMap({ layer });

        expect(getNativeMap().props.mapType).toBe(expectedMapType);
    });

    test("the padding, which positions Google's logo, is passed on", () => {
        renderMap();

        expect(getNativeMap().props.mapPadding).toEqual({ top: 24, bottom: 200, left: 0, right: 0 });
    });

    test('a map that is not interactive disables its gestures', () => {
        renderMap({ isInteractive: false });

        expect(getNativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
    });

    test("the dark theme is the map's interface style", () => {
        renderMap({ isDarkTheme: true });

        expect(getNativeMap().props.userInterfaceStyle).toBe('dark');
    });

    test.each([
        ['a change of theme', [{ isDarkTheme: true }]],
        ['a return to its screen', [{ isFocused: false }, { isFocused: true }]],
    ])('%s mounts a new map only on Android', (_, changes) => {
        const { updateProps } = renderMap();
        const firstMap = getMapInstance();

        changes.forEach(updateProps);

        expect(getMapInstance() !== firstMap).toBe(Platform.OS === 'android');
    });

    test('it stays mounted while another screen opens over it', () => {
        const { updateProps } = renderMap();
        const firstMap = getMapInstance();

        updateProps({ isFocused: false });

        expect(getMapInstance() === firstMap).toBe(true);
    });

    test('a new map starts at the last region', () => {
        const { updateProps } = renderMap();
        emitCameraIdle(REGION);

        updateProps({ isDarkTheme: true });

        expect(getNativeMap().props.initialRegion).toEqual(REGION);
    });

    test('a camera move right after a return to its screen reaches a map that is ready', () => {
        const readyStates: boolean[] = [];
        jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(() => {
            readyStates.push(getMapInstance().state.isReady);
        });
        const { ref, updateProps } = renderMap({ isFocused: false });
        updateProps({ isFocused: true });

        ref.current?.moveCamera({ center: CENTER }, false);
        emitMapReady();

        expect(readyStates).toEqual([true]);
    });

    test('more bottom padding moves the center north by half of it, which keeps the imagery in place', () => {
        const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
        const { updateProps } = renderMap();
        const longitudeDelta = Dimensions.get('window').width / 1000;
        const region = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta };
        emitCameraIdle(region);

        updateProps({ padding: { top: 24, bottom: 300 } });

        expect(setCamera).toHaveBeenCalledWith({ center: { latitude: expect.closeTo(0.05, 6), longitude: 0 } });
    });

    test('a change of padding does not set a moving camera back', () => {
        const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
        const { updateProps } = renderMap();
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
        const { ref } = renderMap();

        ref.current?.moveCamera({ center: CENTER, zoom: 16 }, isAnimated);

        expect(method).toHaveBeenCalledWith({ center: NATIVE_CENTER, zoom: 16 });
    });

    test.each([
        ['press', 'onPress', { coordinate: NATIVE_CENTER }],
        ['longPress', 'onLongPress', { coordinate: NATIVE_CENTER }],
        ['regionChangeComplete', 'onCameraIdle', { region: REGION }],
    ] as const)('the %s event calls %s with its position', (eventName, handlerName, nativeEvent) => {
        const handlers = renderMap();

        fireEvent(getNativeMap(), eventName, { nativeEvent });

        expect(handlers[handlerName]).toHaveBeenCalledWith(CENTER);
    });

    test.each(['polyline-press', 'marker-press'])('a press with the action %s is not a tap on the map', (action) => {
        const { onPress } = renderMap();

        fireEvent(getNativeMap(), 'press', { nativeEvent: { action, coordinate: NATIVE_CENTER } });

        expect(onPress).not.toHaveBeenCalled();
    });

    test.each([
        [true, 1],
        [false, 0],
    ])('a camera move with isGesture %s calls onGesture %d times', (isGesture, expectedCallCount) => {
        const { onGesture } = renderMap();

        fireEvent(getNativeMap(), 'regionChangeStart', { nativeEvent: { region: REGION, isGesture } });

        expect(onGesture).toHaveBeenCalledTimes(expectedCallCount);
    });
});

describe('marker', () => {
    test('it passes its coordinate, anchor and accessible name', () => {
        renderMap({ children: <Marker {...createMarker('Tom')} /> });

        expect(getNativeMarkers()[0].props).toMatchObject({
            coordinate: NATIVE_CENTER,
            anchor: { x: 0.5, y: 0.4 },
            title: 'Tom',
        });
    });

    test('its root view has a fixed size and is not flattened', () => {
        renderMap({ children: <Marker {...createMarker('Tom')} /> });

        expect(getMarkerRootView().props.style).toEqual({ width: 40, height: 50 });
    });

    test('its callout has a child, without which Android would display the title', () => {
        renderMap({ children: <Marker {...createMarker('Tom')} /> });

        expect(screen.UNSAFE_getByType(Callout).props).toMatchObject({
            tooltip: true,
            children: { props: { collapsable: false } },
        });
    });

    test('a change of zIndex mounts a new marker', () => {
        const { updateProps } = renderMap({ children: <Marker {...createMarker('Tom')} zIndex={5} /> });
        const firstMarker = screen.UNSAFE_getByType(MapMarker).instance;

        updateProps({ children: <Marker {...createMarker('Tom')} zIndex={6} /> });

        expect(screen.UNSAFE_getByType(MapMarker).instance === firstMarker).toBe(false);
    });

    test('it tracks view changes only until its first layout', () => {
        jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();
        renderMap({ children: <Marker {...createMarker('Tom')} /> });
        expect(getNativeMarkers()[0].props.tracksViewChanges).toBe(true);

        fireEvent(getMarkerRootView(), 'layout');

        expect(getNativeMarkers()[0].props.tracksViewChanges).toBe(false);
    });

    test.each([
        [{ appearanceKey: 'stale' }, 1],
        [{ position: DISTANT_POSITION }, 0],
    ])('the change %j redraws it %d times', (changes, expectedCallCount) => {
        const redraw = jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();
        const { updateProps } = renderMap({ children: <Marker {...createMarker('Tom')} /> });
        fireEvent(getMarkerRootView(), 'layout');
        redraw.mockClear();

        updateProps({ children: <Marker {...createMarker('Tom')} {...changes} /> });

        expect(redraw).toHaveBeenCalledTimes(expectedCallCount);
    });

    test('a tap calls onPress and does not reach the map', () => {
        const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
        renderMap({ children: <Marker {...createMarker('Tom')} onPress={onPress} /> });

        fireEvent(getNativeMarkers()[0], 'press', { stopPropagation });

        expect(onPress).toHaveBeenCalledTimes(1);
        expect(stopPropagation).toHaveBeenCalled();
    });
});

describe('line', () => {
    test('a line is not positioned, so its zIndex does not reorder the native views', () => {
        renderMap({ children: <Polyline {...LINE} /> });

        expect(getNativePolylines()[0]).toHaveStyle({ position: 'static' });
    });

    test('a line with onPress is tappable', () => {
        renderMap({ children: <Polyline {...LINE} onPress={jest.fn()} /> });

        expect(getNativePolylines()[0].props.tappable).toBe(true);
    });

    test('a tap calls onPress and does not reach the map', () => {
        const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
        renderMap({ children: <Polyline {...LINE} onPress={onPress} /> });

        fireEvent(getNativePolylines()[0], 'press', { stopPropagation });

        expect(onPress).toHaveBeenCalledTimes(1);
        expect(stopPropagation).toHaveBeenCalled();
    });

    test('a line with fewer than two points is unmounted', () => {
        const { updateProps } = renderMap({ children: <Polyline {...LINE} /> });

        updateProps({ children: <Polyline {...LINE} coordinates={[CENTER]} /> });

        expect(getNativePolylines()).toHaveLength(0);
    });
});

describe('clustering', () => {
    const clusteredMarkers = [createMarker('Gate'), createMarker('Tank'), createMarker('Barn', DISTANT_POSITION)];

    test('close markers are replaced by the result of renderCluster', () => {
        renderMap({ clusteredMarkers });

        expect(getMarkerTitles()).toEqual(['Barn', 'cluster of 2']);
    });

    test('a cluster knows the positions of its markers', () => {
        const { renderCluster } = renderMap({ clusteredMarkers });

        expect(renderCluster.mock.lastCall?.[0].getMarkerPositions()).toEqual([CENTER, CENTER]);
    });

    test('child markers are never clustered', () => {
        renderMap({
            clusteredMarkers,
            children: ['Maria', 'Tom'].map((name) => <Marker key={name} {...createMarker(name)} />),
        });

        expect(getMarkerTitles()).toEqual(['Barn', 'Maria', 'Tom', 'cluster of 2']);
    });

    test('new children do not rebuild the index', () => {
        const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
        const { updateProps } = renderMap({ clusteredMarkers });

        updateProps({ children: <Marker {...createMarker('Tom')} /> });

        expect(loadIndex).toHaveBeenCalledTimes(1);
    });

    test('a removed marker leaves its cluster', () => {
        const { updateProps } = renderMap({ clusteredMarkers });

        updateProps({ clusteredMarkers: clusteredMarkers.slice(1) });

        expect(getMarkerTitles()).toEqual(['Barn', 'Tank']);
    });
});
