import { useState } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Task } from '@api/schema';
import { createTextSchema } from '@api/textSchema';
import { useAction } from '@hooks/useAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useFriends } from '@hooks/useFriends';
import { useServices } from '@hooks/useServices';
import { useSharePlacemark } from '@hooks/useSharePlacemark';
import { useTask } from '@hooks/useTasks';
import { useMembers } from '@hooks/useTeam';

export type TaskEditorParams = {
    /** The task to edit. Without it, assigneeId and placemarkId are the initial values of a new task. */
    taskId?: string;
    assigneeId?: string;
    placemarkId?: string;
    opensAssigneePicker?: boolean;
};

const TASK_SCHEMA = z.object({
    title: createTextSchema('TaskTitle', 'Enter a title'),
    notes: createTextSchema('TaskNotes'),
    assigneeId: z.string().min(1, 'Choose who does this task'),
    dueAt: z.string().nullable(),
    placemarkId: z.string().nullable(),
    machineId: z.string().nullable(),
});

type TaskFormValues = z.infer<typeof TASK_SCHEMA>;

export type TaskFormControl = Control<TaskFormValues>;

interface TaskForm {
    control: TaskFormControl;
    /** Validates, saves and closes the editor. */
    submitForm(): Promise<void>;
    isSaving: boolean;
}

function getInitialValues(task: Task | undefined, params: TaskEditorParams): TaskFormValues {
    return {
        title: task?.title ?? '',
        notes: task?.notes ?? '',
        assigneeId: task?.assigneeId ?? params.assigneeId ?? '',
        dueAt: task?.dueAt ?? null,
        placemarkId: task?.placemarkId ?? params.placemarkId ?? null,
        machineId: task?.machineId ?? null,
    };
}

export function useTaskForm(params: TaskEditorParams): TaskForm {
    const navigation = useNavigation();
    const { notices, tasks } = useServices();
    const sharePlacemark = useSharePlacemark();
    const people = [...useMembers(), ...useFriends()];
    // Changes are compared with the version that the form started from, even if a newer one arrives.
    const [baseTask] = useState(useTask(params.taskId));
    const { control, formState, handleSubmit } = useForm<TaskFormValues>({
        resolver: zodResolver(TASK_SCHEMA),
        defaultValues: getInitialValues(baseTask, params),
    });
    const allowLeaving = useDiscardGuard(formState.isDirty);

    async function confirmPlacemarkAccess({ placemarkId, assigneeId }: TaskFormValues): Promise<boolean> {
        const isUnchanged = placemarkId === baseTask?.placemarkId && assigneeId === baseTask.assigneeId;
        return placemarkId === null || isUnchanged || sharePlacemark(placemarkId, assigneeId);
    }

    async function saveTask(values: TaskFormValues): Promise<void> {
        if (!(await confirmPlacemarkAccess(values))) return;
        const fields = { ...values, assignee: people.find(({ userId }) => userId === values.assigneeId) ?? null };
        await (baseTask ? tasks.editTask(baseTask, fields) : tasks.createTask(fields));
        // The map and the placemark detail, which pass these parameters, do not show the new task.
        if (params.assigneeId || params.placemarkId) {
            notices.showNotice({ kind: 'success', title: 'Task created', text: values.title });
        }
        allowLeaving();
        navigation.goBack();
    }

    const submission = useAction(() => handleSubmit(saveTask)());
    return { control, submitForm: submission.runAction, isSaving: submission.isRunning };
}
