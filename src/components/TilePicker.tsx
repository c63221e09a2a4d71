import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { type ColorName, RADII, SPACING } from '@util/theme';

import AppText from './AppText';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

export interface TileOption<Value> {
    value: Value;
    label: string;
    /** Replaces label for screen readers. */
    accessibilityLabel?: string;
    icon: IconSource;
    iconColor?: ColorName;
    /** Replaces the primary colors while the option is selected. */
    selectedColors?: { foreground: string; background: string };
}

interface TilePickerProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: TileOption<Value>[];
    selectedValue: Value;
    onSelect(value: Value): void;
}

/** A single choice among a few tiles with an icon and a caption. */
export default function TilePicker<Value extends string>(props: TilePickerProps<Value>): ReactElement {
    const { label, options, selectedValue, onSelect } = props;
    const colors = useColors();
    const idleColors = { foreground: colors.text, background: colors.subtle };
    const primaryColors = { foreground: colors.onPrimary, background: colors.primary };
    return (
        <View role='radiogroup' aria-label={label} style={styles.group}>
            {options.map((option) => {
                const { iconColor = 'text', selectedColors = primaryColors } = option;
                const isSelected = option.value === selectedValue;
                const { foreground, background } = isSelected ? selectedColors : idleColors;
                return (
                    <Touchable
                        key={option.value}
                        role='radio'
                        aria-label={option.accessibilityLabel}
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        style={[styles.option, { backgroundColor: background }]}
                    >
                        <Icon source={option.icon} color={isSelected ? foreground : colors[iconColor]} size={26} />
                        <AppText
                            variant='caption'
                            weight='semibold'
                            isCentered
                            style={[styles.label, { color: foreground }]}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
    option: {
        flexGrow: 1,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: 2,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.control,
    },
    // Makes the options equally wide at the default text size. With larger text they wrap.
    label: { minWidth: 54 },
});
