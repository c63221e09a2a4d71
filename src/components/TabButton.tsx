import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@hooks/useColors';

import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

export interface TabAppearance {
    label: string;
    icon: IconSource;
    selectedIcon: IconSource;
    /** Tells a screen reader what the badge counts. */
    badgeLabel?: string;
}

interface TabButtonProps {
    appearance: TabAppearance;
    badgeCount: number;
    isSelected: boolean;
    onPress(): void;
}

export default function TabButton({ appearance, badgeCount, isSelected, onPress }: TabButtonProps): ReactElement {
    const { label, icon, selectedIcon, badgeLabel } = appearance;
    const colors = useColors();
    const color = isSelected ? 'primary' : 'muted';
    return (
        <Touchable
            role='tab'
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} ${badgeLabel}` : label}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
        >
            <Icon source={isSelected ? selectedIcon : icon} color={colors[color]} size={26} />
            <AppText
                variant='caption'
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.4}
            >
                {label}
            </AppText>
            <CountBadge count={badgeCount} color='danger' style={[styles.badge, { borderColor: colors.surface }]} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
    badge: { position: 'absolute', top: 1, left: '54%', borderWidth: 2 },
});
