import type { ReactElement } from 'react';

import { useColors } from '@hooks/useColors';

import Icon from './Icon';

export interface Selection {
    role: 'radio' | 'checkbox';
    isSelected: boolean;
}

const SELECTED_ICONS = { radio: 'checkmark-circle', checkbox: 'checkbox' } as const;
const UNSELECTED_ICONS = { radio: 'ellipse-outline', checkbox: 'square-outline' } as const;

export default function SelectionMark({ role, isSelected }: Selection): ReactElement {
    const colors = useColors();
    const icons = isSelected ? SELECTED_ICONS : UNSELECTED_ICONS;
    return <Icon source={icons[role]} color={isSelected ? colors.primary : colors.muted} size={26} />;
}
