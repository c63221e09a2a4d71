import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SIZES, SPACING } from '@util/theme';

import Icon from './Icon';
import Touchable from './Touchable';

interface ColorPickerProps {
    /** Colors by their accessible name. */
    palette: Record<string, string>;
    selectedColor: string;
    /** The color of the check mark, which must contrast with the whole palette. */
    markColor: string;
    columnCount: number;
    onSelect(color: string): void;
}

/** A single choice in a grid of color swatches. */
export default function ColorPicker(props: ColorPickerProps): ReactElement {
    const { palette, selectedColor, markColor, columnCount, onSelect } = props;
    const colors = useColors();
    return (
        <View role='radiogroup' aria-label='Colour' style={styles.grid}>
            {Object.entries(palette).map(([name, color]) => {
                const isSelected = color.toUpperCase() === selectedColor.toUpperCase();
                return (
                    <Touchable
                        key={name}
                        role='radio'
                        aria-label={name}
                        aria-checked={isSelected}
                        onPress={() => onSelect(color)}
                        style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
                    >
                        <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
                            <View style={[styles.swatch, { backgroundColor: color }]}>
                                {isSelected && <Icon source='checkmark' color={markColor} />}
                            </View>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
    cell: { alignItems: 'center' },
    ring: {
        width: SIZES.control,
        height: SIZES.control,
        padding: 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADII.pill,
    },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
