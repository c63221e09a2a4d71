import { moveNorth } from '@dev/simulatedRoute';
import { createReading } from '@test/fakes/location';
import { buildPlacemark } from '@test/support/buildPlacemark';

import { getInitialValues, hasUserChanges, PLACEMARK_FORM_SCHEMA, shouldAdoptReading } from './placemarkForm';

const POSITION = { lat: 52, lng: 0 };
const MEASURED_POSITION = { ...POSITION, accuracyM: 30 };

test.each([
    [{ position: null }, 'Use your position or choose one on the map'],
    [{ name: 'x'.repeat(121) }, 'Use at most 120 characters'],
    [{ visibility: 'farmAndFriends' }, 'Choose at least one friend, or Farm only'],
])('invalid values %#: the form reports the cause', (overrides, expectedMessage) => {
    const { error } = PLACEMARK_FORM_SCHEMA.safeParse({ ...getInitialValues(undefined, POSITION), ...overrides });

    expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test('a more accurate reading of the same spot refines the position', () => {
    expect(shouldAdoptReading(MEASURED_POSITION, createReading({ ...moveNorth(POSITION, 10), accuracyM: 4 }))).toBe(
        true,
    );
});

test('the position does not travel with a machine that drives on', () => {
    expect(shouldAdoptReading(MEASURED_POSITION, createReading({ ...moveNorth(POSITION, 60), accuracyM: 4 }))).toBe(
        false,
    );
});

test('a reading never replaces a position that was chosen on the map', () => {
    expect(shouldAdoptReading(POSITION, createReading({ ...POSITION, accuracyM: 4 }))).toBe(false);
});

test('the automatic position of a new placemark is not a change by the user', () => {
    const initialValues = getInitialValues(undefined);

    expect(hasUserChanges(initialValues, { ...initialValues, position: MEASURED_POSITION })).toBe(false);
});

test('moving an existing placemark to the measured position is a change by the user', () => {
    const initialValues = getInitialValues(buildPlacemark({ lat: 53 }));

    expect(hasUserChanges(initialValues, { ...initialValues, position: MEASURED_POSITION })).toBe(true);
});
