import type { ReactElement } from 'react';

import { useServices } from '@hooks/useServices';
import type { MapMarkerProps } from '@platform/map';

/** The stacking order of markers. Every marker is drawn above every line. */
export const MARKER_Z_INDEXES = { placemark: 1, cluster: 2, trackEnd: 3, staleMember: 4, member: 5, selected: 6 };

/** A view at a position. It must be a descendant of MapView, and it is never clustered. */
export default function MapMarker(props: MapMarkerProps): ReactElement {
    const { Marker } = useServices().platform.map;
    return <Marker {...props} />;
}
