import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlacemarkType } from '@api/schema';
import AppText from '@components/AppText';
import Icon from '@components/Icon';
import { PLACEMARK_APPEARANCES, PLACEMARK_TYPES } from '@components/placemarkTypes';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { FIXED_COLORS, RADII, SPACING } from '@util/theme';

interface TypeFieldProps {
    type: PlacemarkType;
    onChange(type: PlacemarkType): void;
}

export default function TypeField({ type: selectedType, onChange }: TypeFieldProps): ReactElement {
    const colors = useColors();
    return (
        <View role='radiogroup' aria-label='Type' style={styles.group}>
            {PLACEMARK_TYPES.map((type) => {
                const { label, shortLabel, icon, fillColor, iconColor } = PLACEMARK_APPEARANCES[type];
                const isSelected = type === selectedType;
                return (
                    <Touchable
                        key={type}
                        role='radio'
                        aria-label={label}
                        aria-checked={isSelected}
                        onPress={() => onChange(type)}
                        style={[styles.option, { backgroundColor: isSelected ? fillColor : colors.subtle }]}
                    >
                        <Icon source={icon} color={isSelected ? FIXED_COLORS.white : colors[iconColor]} size={26} />
                        <AppText
                            variant='caption'
                            weight='semibold'
                            isCentered
                            style={[styles.label, isSelected && styles.selectedLabel]}
                        >
                            {shortLabel}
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
    selectedLabel: { color: FIXED_COLORS.white },
});
