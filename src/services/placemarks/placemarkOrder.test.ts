import { buildPlacemark } from '@test/support/buildPlacemark';

import { filterPlacemarks, sortPlacemarks } from './placemarkOrder';

const GATE_10 = buildPlacemark({ name: 'Gate 10', type: 'fieldEntrance', lat: 52.2 });
const GATE_2 = buildPlacemark({ name: 'gate 2', type: 'fieldEntrance', lat: 52.3 });
const TANK = buildPlacemark({ name: 'Tank', type: 'fuel', lat: 52.1, farmId: 'other' });
const PLACEMARKS = [GATE_10, GATE_2, TANK];

test('the nearest placemark comes first', () => {
    expect(sortPlacemarks(PLACEMARKS, { lat: 52, lng: 0 })).toEqual([TANK, GATE_10, GATE_2]);
});

test('without an origin, names are ordered without letter case and with numbers by value', () => {
    expect(sortPlacemarks(PLACEMARKS, null)).toEqual([GATE_2, GATE_10, TANK]);
});

test.each([
    [{ searchText: ' GATE ' }, [GATE_10, GATE_2]],
    [{ searchText: '', type: 'fuel' as const }, [TANK]],
    [{ searchText: '', farmId: 'other' }, [TANK]],
])('the filter %j keeps only its matches', (filter, expectedPlacemarks) => {
    expect(filterPlacemarks(PLACEMARKS, filter)).toEqual(expectedPlacemarks);
});
