import type { ReactElement } from 'react';

import MapMarker, { MARKER_Z_INDEXES } from '@components/map/MapMarker';
import { usePlacemark } from '@hooks/usePlacemarks';

import { getMarkerProps } from './usePlacemarkMarkers';

/** A larger pin over the selected placemark, which also shows while its own pin is part of a cluster. */
export default function SelectedPlacemarkMarker({ placemarkId }: { placemarkId: string }): ReactElement | null {
    const placemark = usePlacemark(placemarkId);
    if (!placemark) return null;
    return (
        <MapMarker
            {...getMarkerProps(placemark, 'large')}
            accessibilityLabel={`Selected: ${placemark.name}`}
            zIndex={MARKER_Z_INDEXES.selected}
        />
    );
}
