import { type ReactNode, useEffect, useMemo, useState } from 'react';

import type Leaflet from 'leaflet';
import Supercluster from 'supercluster';

import { CLUSTER_OPTIONS, type ClusteredMarker, type MapSurfaceProps } from '@platform/map';
import { type ClusterFeature, createMapCluster } from '@platform/mapCluster';

import { useLeafletMap } from './leafletMap';
import LeafletMarker from './LeafletMarker';

interface LeafletClustersProps {
    markers: ClusteredMarker[];
    renderCluster: MapSurfaceProps['renderCluster'];
}

function createIndex(markers: ClusteredMarker[]): Supercluster<{ marker: ClusteredMarker }> {
    return new Supercluster<{ marker: ClusteredMarker }>(CLUSTER_OPTIONS).load(
        markers.map((marker) => ({
            type: 'Feature',
            geometry: { type: 'Point', coordinates: [marker.position.lng, marker.position.lat] },
            properties: { marker },
        })),
    );
}

/** Returns twice the visible area and the zoom that fits it, as react-native-map-clustering does. */
function getClusterQuery(map: Leaflet.Map): Parameters<Supercluster['getClusters']> {
    const bounds = map.getBounds().pad(0.5);
    return [[bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()], Math.floor(map.getZoom() - 1)];
}

export default function LeafletClusters({ markers, renderCluster }: LeafletClustersProps): ReactNode {
    const map = useLeafletMap();
    const index = useMemo(() => createIndex(markers), [markers]);
    const [query, setQuery] = useState(() => getClusterQuery(map));

    useEffect(() => {
        const updateQuery = (): void => setQuery(getClusterQuery(map));
        map.on('moveend', updateQuery);
        return () => void map.off('moveend', updateQuery);
    }, [map]);

    return index.getClusters(...query).map((feature) => {
        if ('cluster' in feature.properties) return renderCluster(createMapCluster(feature as ClusterFeature, index));
        const { marker } = feature.properties;
        return <LeafletMarker key={marker.id} {...marker} />;
    });
}
