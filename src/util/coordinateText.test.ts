import { COORDINATES_TEXT_SCHEMA } from './coordinateText';

test.each([
    ['52.41873, 0.26154', 52.41873, 0.26154],
    [' 52.4 -0.26 ', 52.4, -0.26],
    ['52.4,0.26', 52.4, 0.26],
    ['(52.4, −0.26)', 52.4, -0.26],
    ['52,4; 0,26', 52.4, 0.26],
    ['52,4, 0,26', 52.4, 0.26],
    ['33.9° s, 70.6° w', -33.9, -70.6],
    ['-90, 180', -90, 180],
])('"%s" is read as %d, %d', (text, lat, lng) => {
    expect(COORDINATES_TEXT_SCHEMA.parse(text)).toEqual({ lat, lng });
});

test.each([
    ['90.1, 0', 'The latitude must be between -90 and 90'],
    ['0, -180.1', 'The longitude must be between -180 and 180'],
    ['52,4', 'Enter decimal degrees, like 52.41873, 0.26154'],
    ['by the pond', 'Enter decimal degrees, like 52.41873, 0.26154'],
])('"%s" is refused with "%s"', (text, expectedMessage) => {
    expect(COORDINATES_TEXT_SCHEMA.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});
