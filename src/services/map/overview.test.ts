import { addNearbyOwnPosition } from './overview';

const FIELD = { lat: 52.42, lng: 0.26 };
const YARD = { lat: 52.43, lng: 0.26 };
const CITY = { lat: 51.5, lng: -0.1 };

test('a user near the team is included', () => {
    expect(addNearbyOwnPosition([FIELD], YARD)).toEqual([FIELD, YARD]);
});

test('a user far from the team is left out', () => {
    expect(addNearbyOwnPosition([FIELD], CITY)).toEqual([FIELD]);
});

test('a user alone on the map is included', () => {
    expect(addNearbyOwnPosition([], CITY)).toEqual([CITY]);
});

test('an unknown own position adds nothing', () => {
    expect(addNearbyOwnPosition([FIELD], undefined)).toEqual([FIELD]);
});
