import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MachineKind } from '@api/schema';
import AppText from '@components/AppText';
import Icon from '@components/Icon';
import { MACHINE_KINDS } from '@components/machineKinds';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

interface MachineKindPickerProps {
    selectedKind: MachineKind;
    onSelect(kind: MachineKind): void;
}

const KINDS = Object.keys(MACHINE_KINDS) as MachineKind[];

export default function MachineKindPicker({ selectedKind, onSelect }: MachineKindPickerProps): ReactElement {
    const colors = useColors();
    return (
        <View role='radiogroup' aria-label='Kind' style={styles.grid}>
            {KINDS.map((kind) => {
                const isSelected = kind === selectedKind;
                const color = isSelected ? 'onPrimary' : 'text';
                return (
                    <Touchable
                        key={kind}
                        role='radio'
                        aria-checked={isSelected}
                        onPress={() => onSelect(kind)}
                        style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.subtle }]}
                    >
                        <Icon source={MACHINE_KINDS[kind].icon} color={colors[color]} size={26} />
                        <AppText variant='caption' weight='semibold' color={color}>
                            {MACHINE_KINDS[kind].label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
    option: {
        flexGrow: 1,
        minWidth: 56,
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.m,
        borderRadius: RADII.control,
    },
});
