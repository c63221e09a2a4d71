import { computeMapLayout, type MapMeasurements } from './mapLayout';

const TALL_PHONE: MapMeasurements = {
    windowHeight: 844,
    fontScale: 1,
    mapHeight: 753,
    sharingCardHeight: 115,
    topHeight: 115,
    bottomHeight: 224,
    sheetHeight: null,
    hasChips: false,
};
const SHORT_PHONE = { ...TALL_PHONE, windowHeight: 640, mapHeight: 583, sharingCardHeight: 92, topHeight: 92 };

test.each([
    ['a tall phone', TALL_PHONE, false],
    ['a short phone', SHORT_PHONE, true],
    ['a tall phone with large text', { ...TALL_PHONE, fontScale: 1.5 }, true],
])('the card on %s leaves the map half of the height', (_, measurements, expectedIsCardCompact) => {
    expect(computeMapLayout(measurements).isCardCompact).toBe(expectedIsCardCompact);
});

test("the padding keeps Google's logo above the bottom card", () => {
    expect(computeMapLayout(TALL_PHONE).padding.bottom).toBe(224);
});

test("the padding keeps Google's logo above the part of a sheet that covers the map", () => {
    expect(computeMapLayout({ ...TALL_PHONE, sheetHeight: 391 }).padding.bottom).toBe(300);
});

test('a banner does not collapse the card', () => {
    expect(computeMapLayout({ ...TALL_PHONE, topHeight: 205 }).isCardCompact).toBe(false);
});

test('the padding excludes a banner and the row of chips', () => {
    expect(computeMapLayout({ ...TALL_PHONE, topHeight: 205, hasChips: true }).padding.top).toBe(261);
});

test('the padding never covers the whole map', () => {
    const { top, bottom } = computeMapLayout({ ...SHORT_PHONE, topHeight: 400 }).padding;

    expect(top + bottom).toBeLessThan(SHORT_PHONE.mapHeight);
});

test('buttons that do not fit between the cards form a row', () => {
    expect(computeMapLayout({ ...SHORT_PHONE, topHeight: 182 }).controlsLayout).toBe('row');
});

test('buttons that do not fit above a sheet are hidden', () => {
    expect(computeMapLayout({ ...SHORT_PHONE, sheetHeight: 370 }).controlsLayout).toBe('hidden');
});
