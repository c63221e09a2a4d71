import type Supercluster from 'supercluster';

import type { Coordinates } from '@util/geo';

import type { MapCluster } from './map';

export type ClusterFeature = Supercluster.ClusterFeature<object>;

function getFeaturePosition({ geometry }: Supercluster.PointFeature<object>): Coordinates {
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { lat, lng };
}

/** Converts a cluster that index returned. */
export function createMapCluster(feature: ClusterFeature, index: Supercluster): MapCluster {
    const { cluster_id: id, point_count: markerCount } = feature.properties;
    return {
        id,
        markerCount,
        position: getFeaturePosition(feature),
        getMarkerPositions: () => index.getLeaves(id, Infinity).map(getFeaturePosition),
    };
}
