import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Machine, MachineKind } from '@api/schema';
import { TEXT_LIMITS } from '@api/textLimits.gen';
import { createTextSchema } from '@api/textSchema';
import ActionBar from '@components/ActionBar';
import Button from '@components/Button';
import ColorPicker from '@components/ColorPicker';
import FieldGroup from '@components/FieldGroup';
import FormScrollView from '@components/FormScrollView';
import FormTextField from '@components/FormTextField';
import { MACHINE_COLORS, MACHINE_KINDS } from '@components/machineKinds';
import MachineTile from '@components/MachineTile';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import TilePicker from '@components/TilePicker';
import { useAction } from '@hooks/useAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useMachines } from '@hooks/useMachines';
import { useServices } from '@hooks/useServices';
import type { MachineFields } from '@services/machines/machineService';
import { FIXED_COLORS } from '@util/theme';

import MachineActions from './MachineActions';

const KIND_OPTIONS = (Object.keys(MACHINE_KINDS) as MachineKind[]).map((value) => ({ value, ...MACHINE_KINDS[value] }));

const FORM_SCHEMA = z.object({
    name: createTextSchema('MachineName', 'Give the machine a name'),
    kind: z.custom<MachineKind>(),
    colour: z.string(),
});

/** A new machine gets a color that no other has, so that its tracks can be told apart. */
function getDefaultValues(machine: Machine | undefined, machines: Machine[]): MachineFields {
    if (machine) return { name: machine.name, kind: machine.kind, colour: machine.colour };
    const usedColors = machines.filter(({ archived }) => !archived).map(({ colour }) => colour);
    const unusedColor = Object.values(MACHINE_COLORS).find((color) => !usedColors.includes(color));
    return { name: '', kind: 'tractor', colour: unusedColor ?? MACHINE_COLORS.Yellow };
}

export default function MachineEditorScreen({ route }: StaticScreenProps<{ machineId?: string }>): ReactElement {
    const services = useServices();
    const navigation = useNavigation();
    const machines = useMachines();
    const machine = machines.find(({ id }) => id === route.params.machineId);
    const [originalMachine] = useState(machine);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(FORM_SCHEMA),
        defaultValues: getDefaultValues(machine, machines),
    });
    const { field: kind } = useController({ control, name: 'kind' });
    const { field: colour } = useController({ control, name: 'colour' });
    const markSaved = useDiscardGuard(formState.isDirty);

    const save = useAction((archiveChange?: Pick<Machine, 'archived'>) =>
        handleSubmit(async (fields) => {
            if (originalMachine) await services.machines.editMachine(originalMachine, { ...fields, ...archiveChange });
            else await services.machines.createMachine(fields);
            markSaved();
            navigation.goBack();
        })(),
    );

    return (
        <Screen>
            <StackHeader title={originalMachine ? 'Edit machine' : 'New machine'} />
            <OfflineStrip />
            <FormScrollView>
                <View style={styles.preview}>
                    <MachineTile machine={{ kind: kind.value, colour: colour.value }} size={72} />
                </View>
                <FormTextField
                    control={control}
                    name='name'
                    label='Name'
                    placeholder='What your team calls it'
                    characterLimit={TEXT_LIMITS.MachineName.maxLength}
                    enterKeyHint='done'
                />
                <FieldGroup label='Kind'>
                    <TilePicker
                        label='Kind'
                        options={KIND_OPTIONS}
                        selectedValue={kind.value}
                        onSelect={kind.onChange}
                    />
                </FieldGroup>
                <FieldGroup label='Colour' hint='For its tracks on the map'>
                    <ColorPicker
                        palette={MACHINE_COLORS}
                        columnCount={5}
                        markColor={FIXED_COLORS.black}
                        selectedColor={colour.value}
                        onSelect={colour.onChange}
                    />
                </FieldGroup>
                {machine && (
                    <MachineActions machine={machine} onArchivedChange={(archived) => save.runAction({ archived })} />
                )}
            </FormScrollView>
            <ActionBar>
                <Button label='Save machine' onPress={save.runAction} isBusy={save.isRunning} />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    preview: { alignItems: 'center' },
});
