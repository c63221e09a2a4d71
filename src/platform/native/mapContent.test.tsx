import { getNativeMarkers, getNativePolylines } from '@test/support/googleMaps';

import { fireEvent, screen } from '@testing-library/react-native';
import { Callout, MapMarker } from 'react-native-maps';
import Supercluster from 'supercluster';

import { CENTER, createMarker, NATIVE_CENTER, renderGoogleMap } from '@test/support/renderGoogleMap';

import { createNativeMapAdapter } from './map';

const { Marker, Polyline } = createNativeMapAdapter();

const DISTANT_POSITION = { lat: 52.425, lng: 0.27 };
const LINE = { coordinates: [CENTER, DISTANT_POSITION], color: '#F0C35A', width: 4, zIndex: 1 };

function getMarkerTitles() {
    return getNativeMarkers()
        .map((marker) => marker.props.title)
        .sort();
}

function getMarkerRootView() {
    return getNativeMarkers()[0].findAllByProps({ collapsable: false })[0];
}

afterEach(() => jest.clearAllMocks());

describe('marker', () => {
    test('it passes its coordinate, anchor and accessible name', () => {
        renderGoogleMap({ children: <Marker {...createMarker('Tom')} /> });

        expect(getNativeMarkers()[0].props).toMatchObject({
            coordinate: NATIVE_CENTER,
            anchor: { x: 0.5, y: 0.4 },
            title: 'Tom',
        });
    });

    test('its root view has a fixed size and is not flattened', () => {
        renderGoogleMap({ children: <Marker {...createMarker('Tom')} /> });

        expect(getMarkerRootView().props.style).toEqual({ width: 40, height: 50 });
    });

    test('its callout has a child, without which Android would display the title', () => {
        renderGoogleMap({ children: <Marker {...createMarker('Tom')} /> });

        expect(screen.UNSAFE_getByType(Callout).props).toMatchObject({
            tooltip: true,
            children: { props: { collapsable: false } },
        });
    });

    test('a change of zIndex mounts a new marker', () => {
        const { updateProps } = renderGoogleMap({ children: <Marker {...createMarker('Tom')} zIndex={5} /> });
        const firstMarker = screen.UNSAFE_getByType(MapMarker).instance;

        updateProps({ children: <Marker {...createMarker('Tom')} zIndex={6} /> });

        expect(screen.UNSAFE_getByType(MapMarker).instance === firstMarker).toBe(false);
    });

    test('it tracks view changes only until its first layout', () => {
        jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();
        renderGoogleMap({ children: <Marker {...createMarker('Tom')} /> });
        expect(getNativeMarkers()[0].props.tracksViewChanges).toBe(true);

        fireEvent(getMarkerRootView(), 'layout');

        expect(getNativeMarkers()[0].props.tracksViewChanges).toBe(false);
    });

    test.each([
        [{ appearanceKey: 'stale' }, 1],
        [{ position: DISTANT_POSITION }, 0],
    ])('the change %j redraws it %d times', (changes, expectedCallCount) => {
        const redraw = jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();
        const { updateProps } = renderGoogleMap({ children: <Marker {...createMarker('Tom')} /> });
        fireEvent(getMarkerRootView(), 'layout');
        redraw.mockClear();

        updateProps({ children: <Marker {...createMarker('Tom')} {...changes} /> });

        expect(redraw).toHaveBeenCalledTimes(expectedCallCount);
    });

    test('a tap calls onPress and does not reach the map', () => {
        const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
        renderGoogleMap({ children: <Marker {...createMarker('Tom')} onPress={onPress} /> });

        fireEvent(getNativeMarkers()[0], 'press', { stopPropagation });

        expect(onPress).toHaveBeenCalledTimes(1);
        expect(stopPropagation).toHaveBeenCalled();
    });
});

describe('line', () => {
    test('a line is not positioned, so its zIndex does not reorder the native views', () => {
        renderGoogleMap({ children: <Polyline {...LINE} /> });

        expect(getNativePolylines()[0]).toHaveStyle({ position: 'static' });
    });

    test('a line with onPress is tappable', () => {
        renderGoogleMap({ children: <Polyline {...LINE} onPress={jest.fn()} /> });

        expect(getNativePolylines()[0].props.tappable).toBe(true);
    });

    test('a tap calls onPress and does not reach the map', () => {
        const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
        renderGoogleMap({ children: <Polyline {...LINE} onPress={onPress} /> });

        fireEvent(getNativePolylines()[0], 'press', { stopPropagation });

        expect(onPress).toHaveBeenCalledTimes(1);
        expect(stopPropagation).toHaveBeenCalled();
    });

    test('a line with fewer than two points is unmounted', () => {
        const { updateProps } = renderGoogleMap({ children: <Polyline {...LINE} /> });

        updateProps({ children: <Polyline {...LINE} coordinates={[CENTER]} /> });

        expect(getNativePolylines()).toHaveLength(0);
    });
});

describe('clustering', () => {
    const clusteredMarkers = [createMarker('Gate'), createMarker('Tank'), createMarker('Barn', DISTANT_POSITION)];

    test('close markers are replaced by the result of renderCluster', () => {
        renderGoogleMap({ clusteredMarkers });

        expect(getMarkerTitles()).toEqual(['Barn', 'cluster of 2']);
    });

    test('a cluster knows the positions of its markers', () => {
        const { renderCluster } = renderGoogleMap({ clusteredMarkers });

        expect(renderCluster.mock.lastCall?.[0].getMarkerPositions()).toEqual([CENTER, CENTER]);
    });

    test('child markers are never clustered', () => {
        renderGoogleMap({
            clusteredMarkers,
            children: ['Maria', 'Tom'].map((name) => <Marker key={name} {...createMarker(name)} />),
        });

        expect(getMarkerTitles()).toEqual(['Barn', 'Maria', 'Tom', 'cluster of 2']);
    });

    test('new children do not rebuild the index', () => {
        const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
        const { updateProps } = renderGoogleMap({ clusteredMarkers });

        updateProps({ children: <Marker {...createMarker('Tom')} /> });

        expect(loadIndex).toHaveBeenCalledTimes(1);
    });

    test('a removed marker leaves its cluster', () => {
        const { updateProps } = renderGoogleMap({ clusteredMarkers });

        updateProps({ clusteredMarkers: clusteredMarkers.slice(1) });

        expect(getMarkerTitles()).toEqual(['Barn', 'Tank']);
    });
});
