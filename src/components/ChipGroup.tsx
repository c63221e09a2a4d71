import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

import AppText from './AppText';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

export interface ChipOption<Value> {
    value: Value;
    label: string;
    icon?: IconSource;
    iconColor?: string;
}

interface ChipGroupProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: ChipOption<Value>[];
    selectedValue: Value | undefined;
    onSelect(value: Value): void;
    /** Uses the surface color, for chips over the map. */
    isFloating?: boolean;
    /** The space before the first chip and after the last. */
    inset?: number;
}

/** A single choice among chips that scroll horizontally. */
export default function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
    const { label, options, selectedValue, onSelect, isFloating, inset = SPACING.l } = props;
    const colors = useColors();
    const idleBackground = isFloating ? colors.surface : colors.subtle;
    return (
        <ScrollView
            horizontal
            role='radiogroup'
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            style={styles.group}
            contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
        >
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                const iconColor = isSelected ? colors.onPrimary : (option.iconColor ?? colors.text);
                return (
                    <Touchable
                        key={option.value}
                        role='radio'
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        style={[styles.chip, { backgroundColor: isSelected ? colors.primary : idleBackground }]}
                    >
                        {option.icon && <Icon source={option.icon} color={iconColor} size={20} />}
                        <AppText variant='label' weight='semibold' color={isSelected ? 'onPrimary' : 'text'}>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    group: { flexGrow: 0, flexShrink: 0 },
    content: { gap: SPACING.s },
    chip: {
        minWidth: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.s,
        paddingHorizontal: SPACING.m,
        borderRadius: RADII.pill,
    },
});
