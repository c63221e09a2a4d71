import { type ReactElement, useState } from 'react';

import { useController, useWatch } from 'react-hook-form';

import Avatar from '@components/Avatar';
import FieldError from '@components/FieldError';
import FieldGroup from '@components/FieldGroup';
import { useFriends } from '@hooks/useFriends';
import { useMembers } from '@hooks/useTeam';
import { FORMER_MEMBER_NAME } from '@util/text';

import { TILE_SIZE } from '../useTaskLinks';
import AssigneePickerSheet from './AssigneePickerSheet';
import PickerField from './PickerField';
import type { TaskFormControl } from './useTaskForm';

interface AssigneeFieldProps {
    control: TaskFormControl;
    isPickerInitiallyOpen: boolean;
}

export default function AssigneeField({ control, isPickerInitiallyOpen }: AssigneeFieldProps): ReactElement {
    const {
        field: { value: assigneeId, onChange },
        fieldState,
    } = useController({ control, name: 'assigneeId' });
    const placemarkId = useWatch({ control, name: 'placemarkId' });
    const assignee = [...useMembers(), ...useFriends()].find(({ userId }) => userId === assigneeId);
    const [isPickerOpen, setIsPickerOpen] = useState(isPickerInitiallyOpen);

    function selectAssignee(userId: string): void {
        onChange(userId);
        setIsPickerOpen(false);
    }

    return (
        <FieldGroup label='Assignee'>
            <PickerField
                label='Assignee'
                value={assigneeId === '' ? null : (assignee?.displayName ?? FORMER_MEMBER_NAME)}
                placeholder='Choose a person'
                leading={<Avatar person={assignee} size={TILE_SIZE} />}
                hasError={fieldState.invalid}
                onPress={() => setIsPickerOpen(true)}
            />
            <FieldError text={fieldState.error?.message} />
            {isPickerOpen && (
                <AssigneePickerSheet
                    selectedId={assigneeId}
                    placemarkId={placemarkId}
                    onSelect={selectAssignee}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FieldGroup>
    );
}
