import type { ReactElement } from 'react';

import type { StaticScreenProps } from '@react-navigation/native';

import { TEXT_LIMITS } from '@api/textLimits.gen';
import ActionBar from '@components/ActionBar';
import Button from '@components/Button';
import FormScrollView from '@components/FormScrollView';
import FormTextField from '@components/FormTextField';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';

import AssigneeField from './editor/AssigneeField';
import DueField from './editor/DueField';
import LinkFields from './editor/LinkFields';
import { type TaskEditorParams, useTaskForm } from './editor/useTaskForm';

export default function TaskEditorScreen({ route: { params } }: StaticScreenProps<TaskEditorParams>): ReactElement {
    const { control, submitForm, isSaving } = useTaskForm(params);
    const isNew = params.taskId === undefined;
    return (
        <Screen>
            <StackHeader title={isNew ? 'New task' : 'Edit task'} />
            <OfflineStrip />
            <FormScrollView>
                <FormTextField
                    control={control}
                    name='title'
                    label='Title'
                    placeholder='What needs doing?'
                    characterLimit={TEXT_LIMITS.TaskTitle.maxLength}
                    autoFocus={isNew}
                    returnKeyType='done'
                />
                <AssigneeField control={control} isPickerInitiallyOpen={params.opensAssigneePicker ?? false} />
                <DueField control={control} />
                <FormTextField
                    control={control}
                    name='notes'
                    label='Notes'
                    hint='Optional'
                    placeholder='Anything that saves a phone call'
                    characterLimit={TEXT_LIMITS.TaskNotes.maxLength}
                    multiline
                />
                <LinkFields control={control} />
            </FormScrollView>
            <ActionBar>
                <Button label={isNew ? 'Create task' : 'Save changes'} onPress={submitForm} isBusy={isSaving} />
            </ActionBar>
        </Screen>
    );
}
