import { createContext, memo, type ReactElement, type ReactNode, use } from 'react';

import type { LatLng } from 'react-native-maps';

import type { ClusteredMarker } from '../../map';
import { convertToLatLng } from './conversions';
import GoogleMarker from './GoogleMarker';

/** ClusteredMapView rebuilds its index whenever its children change, so unclustered content arrives by context. */
export const UnclusteredContentContext = createContext<ReactNode>(null);

function UnclusteredContent(): ReactNode {
    return use(UnclusteredContentContext);
}

// ClusteredMapView clusters each direct child that has a coordinate prop.
const ClusterLeaf = memo(function ClusterLeaf({ marker }: { marker: ClusteredMarker; coordinate: LatLng }) {
    return <GoogleMarker {...marker} />;
});

/** Returns the children of ClusteredMapView. They depend on markers alone. */
export function createMapChildren(markers: ClusteredMarker[]): ReactElement[] {
    // After a change, the library renders once with the leaves' previous array indexes. Index 0 is never one of those.
    return [
        <UnclusteredContent key='unclustered' />,
        ...markers.map((marker) => (
            <ClusterLeaf key={marker.id} marker={marker} coordinate={convertToLatLng(marker.position)} />
        )),
    ];
}
