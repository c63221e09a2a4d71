import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMachines } from '@hooks/useMachines';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import IconTile from './IconTile';
import ListRow from './ListRow';
import { MACHINE_KINDS } from './machineKinds';
import MachineTile from './MachineTile';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';

interface MachinePickerSheetProps {
    selectedId: string | null | undefined;
    /** Called with null for "No machine". The caller closes the sheet. */
    onSelect(machineId: string | null): void;
    onClose(): void;
}

/** Chooses one of the farm's machines, or none. An archived machine is listed only while it is selected. */
export default function MachinePickerSheet({ selectedId, onSelect, onClose }: MachinePickerSheetProps): ReactElement {
    const machines = useMachines().filter((machine) => !machine.archived || machine.id === selectedId);
    return (
        <Sheet onClose={onClose}>
            <SheetHeader title='Machine' onClose={onClose} />
            {machines.map((machine) => (
                <ListRow
                    key={machine.id}
                    title={machine.name}
                    subtitle={MACHINE_KINDS[machine.kind].label}
                    leading={<MachineTile machine={machine} />}
                    selection={{ role: 'radio', isSelected: machine.id === selectedId }}
                    onPress={() => onSelect(machine.id)}
                />
            ))}
            <ListRow
                title='No machine'
                leading={<IconTile icon='remove' tone='neutral' />}
                selection={{ role: 'radio', isSelected: !selectedId }}
                hasSeparator={false}
                onPress={() => onSelect(null)}
            />
            {machines.length === 0 && (
                <AppText variant='label' color='muted' style={styles.hint}>
                    No machines yet. An admin can add them under More.
                </AppText>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    hint: { padding: SPACING.l },
});
