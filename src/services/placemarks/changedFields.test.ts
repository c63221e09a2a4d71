import { buildPlacemark } from '@test/support/buildPlacemark';

import { getChangedFields } from './changedFields';

const BASE = buildPlacemark();

test('unchanged fields are omitted', () => {
    expect(getChangedFields(BASE, { ...BASE, note: 'Loose lid' })).toEqual({ note: 'Loose lid' });
});

test('a moved position includes both coordinates', () => {
    expect(getChangedFields(BASE, { ...BASE, lat: 53 })).toEqual({ lat: 53, lng: BASE.lng });
});

test('a placemark whose last friend was removed is edited without a change of visibility', () => {
    expect(getChangedFields({ ...BASE, visibility: 'farmAndFriends' }, BASE)).toEqual({});
});
