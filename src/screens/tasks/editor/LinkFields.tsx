import { type ReactElement, useState } from 'react';

import { useController } from 'react-hook-form';

import FieldGroup from '@components/FieldGroup';
import MachinePickerSheet from '@components/MachinePickerSheet';
import PlacemarkPickerSheet from '@components/PlacemarkPickerSheet';
import { useMe } from '@hooks/useMe';

import { useMachineLink, usePlacemarkLink } from '../useTaskLinks';
import PickerField from './PickerField';
import type { TaskFormControl } from './useTaskForm';

export default function LinkFields({ control }: { control: TaskFormControl }): ReactElement {
    const { farm } = useMe();
    const { value: placemarkId, onChange: setPlacemarkId } = useController({ control, name: 'placemarkId' }).field;
    const { value: machineId, onChange: setMachineId } = useController({ control, name: 'machineId' }).field;
    const placemarkLink = usePlacemarkLink(placemarkId);
    const machineLink = useMachineLink(machineId);
    const [openPicker, setOpenPicker] = useState<'placemark' | 'machine' | null>(null);
    const closePicker = (): void => setOpenPicker(null);

    function selectMachine(id: string | null): void {
        setMachineId(id);
        closePicker();
    }

    return (
        <FieldGroup label='Links' hint='Optional'>
            <PickerField
                label='Placemark'
                value={placemarkId && placemarkLink.name}
                placeholder='Link a placemark'
                leading={placemarkLink.tile}
                onPress={() => setOpenPicker('placemark')}
                onClear={() => setPlacemarkId(null)}
            />
            <PickerField
                label='Machine'
                value={machineId && machineLink.name}
                placeholder='Link a machine'
                leading={machineLink.tile}
                onPress={() => setOpenPicker('machine')}
                onClear={() => setMachineId(null)}
            />
            {openPicker === 'placemark' && (
                <PlacemarkPickerSheet
                    selectedId={placemarkId}
                    farmId={farm?.id}
                    onSelect={(placemark) => setPlacemarkId(placemark.id)}
                    onClose={closePicker}
                />
            )}
            {openPicker === 'machine' && (
                <MachinePickerSheet selectedId={machineId} onSelect={selectMachine} onClose={closePicker} />
            )}
        </FieldGroup>
    );
}
