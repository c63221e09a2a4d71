import { getFittingCamera } from './mapCamera';

const VIEWPORT = { width: 256, height: 256 };
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const QUARTER_OF_EQUATOR = [
    { lat: 0, lng: 0 },
    { lat: 0, lng: 90 },
];

test('no coordinates give no camera', () => {
    expect(getFittingCamera([], VIEWPORT)).toBeNull();
});

test('a single position is centered at maxZoom', () => {
    const camera = getFittingCamera([{ lat: 52.42, lng: 0.26 }], VIEWPORT, { maxZoom: 17 });

    expect(camera).toEqual({ center: { lat: expect.closeTo(52.42, 6), lng: 0.26 }, zoom: 17 });
});

test('the widest extent fills the viewport', () => {
    const camera = getFittingCamera(QUARTER_OF_EQUATOR, VIEWPORT, { margins: NO_MARGINS });

    expect(camera).toEqual({ center: { lat: 0, lng: 45 }, zoom: 2 });
});

test('a degree of latitude needs one zoom level less at 60° north than at the equator', () => {
    const getZoom = (lat: number) =>
        getFittingCamera(
            [
                { lat: lat - 0.5, lng: 0 },
                { lat: lat + 0.5, lng: 0 },
            ],
            VIEWPORT,
        )!.zoom;

    expect(getZoom(0) - getZoom(60)).toBeCloseTo(1);
});

test('a margin on one side moves the coordinates into the remaining area', () => {
    const camera = getFittingCamera(QUARTER_OF_EQUATOR, VIEWPORT, { margins: { ...NO_MARGINS, right: 128 } });

    expect(camera).toEqual({ center: { lat: 0, lng: 90 }, zoom: 1 });
});

test('margins larger than the viewport still give a finite zoom', () => {
    const camera = getFittingCamera(QUARTER_OF_EQUATOR, VIEWPORT, { margins: { ...NO_MARGINS, left: 300 } });

    expect(Number.isFinite(camera?.zoom)).toBe(true);
});
