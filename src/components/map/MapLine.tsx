import type { ReactElement } from 'react';

import { useServices } from '@hooks/useServices';
import type { Coordinates } from '@util/geo';
import { FIXED_COLORS } from '@util/theme';

interface MapLineProps {
    /** Keep the identity of this array stable. Nothing is drawn for fewer than two points. */
    coordinates: Coordinates[];
    color: string;
    outlineColor?: string;
    /** Draws the line wider and above the others. */
    isSelected?: boolean;
    accessibilityLabel?: string;
    onPress?(): void;
}

const NORMAL_STYLE = { width: 4, outlineWidth: 7, zIndex: 1 };
const SELECTED_STYLE = { width: 5, outlineWidth: 9, zIndex: 3 };

/** A colored line over an outline, which shows on any imagery. It must be a descendant of MapView. */
export default function MapLine(props: MapLineProps): ReactElement {
    const { coordinates, color, outlineColor = FIXED_COLORS.black, isSelected, accessibilityLabel, onPress } = props;
    const { Polyline } = useServices().platform.map;
    const { width, outlineWidth, zIndex } = isSelected ? SELECTED_STYLE : NORMAL_STYLE;
    return (
        <>
            <Polyline
                coordinates={coordinates}
                color={outlineColor}
                width={outlineWidth}
                zIndex={zIndex}
                onPress={onPress}
            />
            <Polyline
                coordinates={coordinates}
                color={color}
                width={width}
                zIndex={zIndex + 1}
                accessibilityLabel={accessibilityLabel}
                onPress={onPress}
            />
        </>
    );
}
