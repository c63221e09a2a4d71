import { emitCameraIdle, emitMapReady, getNativeMarkers } from '@test/support/googleMaps';

import { act, screen } from '@testing-library/react-native';
import MapView, { MapMarker } from 'react-native-maps';
import Supercluster from 'supercluster';

import Avatar from '@components/Avatar';
import { createNativeMapAdapter } from '@platform/native/map';
import { advanceTime, createFix, createPlacemark, renderMap } from '@test/support/renderMap';

jest.mock('@components/Avatar', () => ({
    __esModule: true,
    default: jest.fn(jest.requireActual('@components/Avatar').default),
}));

const PLACEMARK_COUNT = 2000;
const FIELD = { lat: 52.42, lng: 0.265 };
const NEXT_POSITION = { lat: 52.4205, lng: 0.265 };

/** Returns one placemark that stands alone and a dense grid of others, which are clustered. */
function createPlacemarks() {
    const gridPlacemarks = Array.from({ length: PLACEMARK_COUNT - 1 }, (_, index) =>
        createPlacemark(`Drain ${index}`, {
            lat: FIELD.lat + (index % 50) / 20_000,
            lng: FIELD.lng + Math.floor(index / 50) / 20_000,
        }),
    );
    return [createPlacemark('Gate', { lat: FIELD.lat - 0.002, lng: FIELD.lng - 0.002 }), ...gridPlacemarks];
}

/** Renders the Map tab on react-native-maps, moves Tom and returns the calls that his fix caused. */
async function recordCallsOfFix() {
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
    const renderMapView = jest.spyOn(MapView.prototype, 'render');
    const renderMarker = jest.spyOn(MapMarker.prototype, 'render');
    const { team } = await renderMap({
        adapter: { ...createNativeMapAdapter(), isAvailable: true },
        fixes: [createFix('tom', FIELD), createFix('maria', FIELD)],
        placemarks: createPlacemarks(),
    });
    emitMapReady();
    emitCameraIdle({ latitude: FIELD.lat, longitude: FIELD.lng, latitudeDelta: 0.01, longitudeDelta: 0.01 });
    expect(loadIndex.mock.lastCall?.[0]).toHaveLength(PLACEMARK_COUNT);
    expect(getNativeMarkers().map(({ props }) => props.title)).toEqual(
        expect.arrayContaining([/Gate/, /placemarks/, /Maria/].map((pattern) => expect.stringMatching(pattern))),
    );
    expect(screen.getByRole('button', { name: /^Maria Silva,/ })).toBeOnTheScreen();
    jest.clearAllMocks();

    act(() => team.fixes.putRecord(createFix('tom', NEXT_POSITION)));
    await advanceTime(1000);
    return { loadIndex, renderMapView, renderMarker };
}

describe('with 2,000 placemarks', () => {
    test('a fix neither renders the map nor rebuilds the clusters', async () => {
        const { loadIndex, renderMapView } = await recordCallsOfFix();

        expect(renderMapView).not.toHaveBeenCalled();
        expect(loadIndex).not.toHaveBeenCalled();
    });

    test("a fix renders no marker but that member's", async () => {
        const { renderMarker } = await recordCallsOfFix();

        const renderedTitles = new Set(renderMarker.mock.contexts.map((marker) => marker.props.title));
        expect([...renderedTitles]).toEqual(['Tom Keller on the map, updated just now']);
    });

    test("a fix renders that member's avatar once in the marker and once on the team card", async () => {
        await recordCallsOfFix();

        const renderedNames = jest.mocked(Avatar).mock.calls.map(([{ person }]) => person?.displayName);
        expect(renderedNames).toEqual(['Tom Keller', 'Tom Keller']);
    });
});
