import { limitOffset, scaleOffset, selectPageIndex } from './viewerGeometry';

const FRAME = { width: 400, height: 800 };

test.each([
    ['a short slow swipe stays on the page', 1, { translationX: -40, velocityX: 0 }, 1],
    ['a long swipe to the left opens the next page', 1, { translationX: -150, velocityX: 0 }, 2],
    ['a fast swipe to the right opens the previous page', 1, { translationX: 20, velocityX: 900 }, 0],
    ['a swipe past the last page stays on it', 2, { translationX: -300, velocityX: 0 }, 2],
])('%s', (_, index, swipe, expectedIndex) => {
    expect(selectPageIndex(swipe, { index, pageCount: 3, pageWidth: FRAME.width })).toBe(expectedIndex);
});

test('a zoomed landscape photo moves only along the axis on which it exceeds the frame', () => {
    expect(limitOffset({ x: 500, y: 500 }, 2, FRAME, 4 / 3)).toEqual({ x: 200, y: 0 });
});

test('zooming keeps the focal point still', () => {
    expect(scaleOffset({ x: 0, y: 0 }, 2, { x: 300, y: 350 }, FRAME)).toEqual({ x: -100, y: 50 });
});
