import { type RefObject, useLayoutEffect, useRef } from 'react';
import { Dimensions } from 'react-native';

import type { default as MapView, Region } from 'react-native-maps';

import { RADIANS_PER_DEGREE } from '@util/geo';

import { getCenterOffset, type MapPadding } from '../../map';

interface StableRegion {
    recordMoveStart(): void;
    recordMoveEnd(region: Region): void;
}

/** Keeps the imagery in place when the map's padding changes. */
export function useStableRegion(mapRef: RefObject<MapView | null>, padding: MapPadding): StableRegion {
    const centerOffset = getCenterOffset(padding);
    const lastIdleStateRef = useRef<{ region: Region; centerOffset: number }>(null);
    const isMovingRef = useRef(false);

    // Google keeps the camera's target at the center of the padded area, so the imagery would jump with that center.
    useLayoutEffect(() => {
        if (!lastIdleStateRef.current || isMovingRef.current) return;
        const { latitude, longitude, longitudeDelta } = lastIdleStateRef.current.region;
        const latitudePerPoint =
            (longitudeDelta / Dimensions.get('window').width) * Math.cos(latitude * RADIANS_PER_DEGREE);
        const offsetChange = centerOffset - lastIdleStateRef.current.centerOffset;
        mapRef.current?.setCamera({ center: { latitude: latitude - offsetChange * latitudePerPoint, longitude } });
    }, [mapRef, centerOffset]);

    return {
        recordMoveStart() {
            isMovingRef.current = true;
        },
        recordMoveEnd(region) {
            isMovingRef.current = false;
            lastIdleStateRef.current = { region, centerOffset };
        },
    };
}
