import type { ReactElement } from 'react';

import { DARK_COLORS, SIZES } from '@util/theme';

import type { IconSource } from '../Icon';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

interface ViewerButtonProps {
    icon: IconSource;
    label: string;
    isDisabled?: boolean;
    onPress(): void;
}

const COLORS = { foreground: DARK_COLORS.text, background: DARK_COLORS.border };

/** A round button for the viewer's background, which does not follow the theme. */
export default function ViewerButton({ icon, label, isDisabled, onPress }: ViewerButtonProps): ReactElement {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={isDisabled && { opacity: 0.35 }}
        >
            <IconTile icon={icon} size={SIZES.touchTarget} iconSize={24} customColors={COLORS} isRound />
        </Touchable>
    );
}
