import type { ComponentProps, ReactElement } from 'react';

import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** The name of an Ionicon, or of a Material Community icon for the farm objects that Ionicons lacks. */
export type IconSource =
    ComponentProps<typeof Ionicons>['name'] | { material: ComponentProps<typeof MaterialCommunityIcons>['name'] };

interface IconProps {
    source: IconSource;
    color: string;
    size?: number;
}

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** A decorative glyph. The control or text beside it carries the accessible name. */
export default function Icon({ source, color, size = 22 }: IconProps): ReactElement {
    return typeof source === 'string' ? (
        <Ionicons aria-hidden name={source} color={color} size={size} />
    ) : (
        <MaterialCommunityIcons aria-hidden name={source.material} color={color} size={size} />
    );
}
