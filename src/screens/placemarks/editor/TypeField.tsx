import type { ReactElement } from 'react';

import type { PlacemarkType } from '@api/schema';
import { PLACEMARK_APPEARANCES, PLACEMARK_TYPES } from '@components/placemarkTypes';
import TilePicker, { type TileOption } from '@components/TilePicker';
import { FIXED_COLORS } from '@util/theme';

interface TypeFieldProps {
    type: PlacemarkType;
    onChange(type: PlacemarkType): void;
}

const OPTIONS = PLACEMARK_TYPES.map((value): TileOption<PlacemarkType> => {
    const { label, shortLabel, icon, fillColor, iconColor } = PLACEMARK_APPEARANCES[value];
    const selectedColors = { foreground: FIXED_COLORS.white, background: fillColor };
    return { value, label: shortLabel, accessibilityLabel: label, icon, iconColor, selectedColors };
});

export default function TypeField({ type, onChange }: TypeFieldProps): ReactElement {
    return <TilePicker label='Type' options={OPTIONS} selectedValue={type} onSelect={onChange} />;
}
