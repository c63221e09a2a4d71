import { useMemo } from 'react';

import type { Placemark } from '@api/schema';
import { MARKER_Z_INDEXES } from '@components/map/MapMarker';
import { PLACEMARK_APPEARANCES } from '@components/placemarkTypes';
import { usePlacemarks } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';
import type { ClusteredMarker, MapMarkerProps } from '@platform/map';

import PlacemarkPin, { PIN_SIZES } from './PlacemarkPin';

const TIP_ANCHOR = { x: 0.5, y: 1 };

export function getMarkerProps({ type, name, lat, lng }: Placemark, size: keyof typeof PIN_SIZES): MapMarkerProps {
    return {
        position: { lat, lng },
        width: PIN_SIZES[size].frameSize,
        height: PIN_SIZES[size].frameSize,
        anchor: TIP_ANCHOR,
        accessibilityLabel: `${name}, ${PLACEMARK_APPEARANCES[type].label}`,
        appearanceKey: type,
        children: <PlacemarkPin type={type} size={size} />,
    };
}

/** Returns a pin for each placemark. The array keeps its identity until a placemark changes. */
export function usePlacemarkMarkers(): ClusteredMarker[] {
    const { map } = useServices();
    const placemarks = usePlacemarks();
    return useMemo(
        () =>
            placemarks.map((placemark) => ({
                ...getMarkerProps(placemark, 'regular'),
                id: placemark.id,
                zIndex: MARKER_Z_INDEXES.placemark,
                onPress: () => map.selectItem({ kind: 'placemark', id: placemark.id }),
            })),
        [placemarks, map],
    );
}
