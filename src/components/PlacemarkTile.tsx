import type { ReactElement } from 'react';

import type { PlacemarkType } from '@api/schema';
import { FIXED_COLORS } from '@util/theme';

import IconTile from './IconTile';
import { PLACEMARK_APPEARANCES } from './placemarkTypes';

interface PlacemarkTileProps {
    type: PlacemarkType;
    size?: number;
    isRound?: boolean;
}

/** The icon of a placemark type on the type's color. */
export default function PlacemarkTile({ type, size = 40, isRound }: PlacemarkTileProps): ReactElement {
    const { icon, fillColor } = PLACEMARK_APPEARANCES[type];
    return (
        <IconTile
            icon={icon}
            size={size}
            iconSize={Math.round(size * 0.62)}
            isRound={isRound}
            customColors={{ foreground: FIXED_COLORS.white, background: fillColor }}
        />
    );
}
