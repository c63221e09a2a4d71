import { type ReactElement, useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Task } from '@api/schema';
import IconButton from '@components/IconButton';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useAction } from '@hooks/useAction';
import { useConfirmation } from '@hooks/useConfirmation';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { getAllowedActions } from '@services/tasks/taskRules';

/** The header buttons of the creator and of admins. */
export default function TaskMenu({ task }: { task: Task }): ReactElement {
    const navigation = useNavigation();
    const { tasks } = useServices();
    const requestConfirmation = useConfirmation();
    const allowedActions = getAllowedActions(task, useMe());
    const canCancel = allowedActions.includes('cancel');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = (): void => setIsSheetOpen(false);

    const cancellation = useAction(async () => {
        closeSheet();
        const isConfirmed = await requestConfirmation({
            icon: 'close-circle-outline',
            title: 'Cancel this task?',
            text: `“${task.title}” moves to the Done list and cannot be reopened.`,
            confirmLabel: 'Yes, cancel it',
            cancelLabel: 'Keep task',
            isDestructive: true,
        });
        if (isConfirmed) await tasks.changeStatus(task, 'cancel');
    });

    function openEditor(opensAssigneePicker: boolean): void {
        closeSheet();
        navigation.navigate('TaskEditor', { taskId: task.id, opensAssigneePicker });
    }

    return (
        <>
            {allowedActions.includes('edit') && (
                <IconButton icon='create-outline' label='Edit task' onPress={() => openEditor(false)} />
            )}
            {canCancel && (
                <IconButton icon='ellipsis-horizontal' label='More actions' onPress={() => setIsSheetOpen(true)} />
            )}
            {canCancel && isSheetOpen && (
                <Sheet onClose={closeSheet}>
                    <SheetHeader title={task.title} onClose={closeSheet} />
                    <ListRow
                        title='Reassign'
                        subtitle='Hand it to someone else'
                        leading={<IconTile icon='swap-horizontal' />}
                        onPress={() => openEditor(true)}
                    />
                    <ListRow
                        title='Cancel task'
                        titleColor='danger'
                        subtitle='It is no longer needed'
                        leading={<IconTile icon='close-circle-outline' tone='danger' />}
                        hasSeparator={false}
                        onPress={cancellation.runAction}
                    />
                </Sheet>
            )}
        </>
    );
}
