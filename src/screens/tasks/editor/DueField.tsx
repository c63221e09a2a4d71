import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useController } from 'react-hook-form';

import ChipGroup, { type ChipOption } from '@components/ChipGroup';
import DatePickerSheet from '@components/DatePickerSheet';
import FieldGroup from '@components/FieldGroup';
import IconTile from '@components/IconTile';
import { useNowMs } from '@hooks/useNowMs';
import { SPACING } from '@util/theme';
import { formatDayAndTime } from '@util/time';

import { TILE_SIZE } from '../useTaskLinks';
import { type DueChoice, findDayChoice, getDueDate } from './dueChoices';
import PickerField from './PickerField';
import type { TaskFormControl } from './useTaskForm';

const OPTIONS: ChipOption<DueChoice>[] = [
    { value: 'none', label: 'None' },
    { value: 'inOneHour', label: 'In 1 hour' },
    { value: 'today', label: 'Today' },
    { value: 'tomorrow', label: 'Tomorrow' },
];

export default function DueField({ control }: { control: TaskFormControl }): ReactElement {
    const { value: dueAt, onChange } = useController({ control, name: 'dueAt' }).field;
    const nowMs = useNowMs(millisecondsInMinute);
    const [pressedChoice, setPressedChoice] = useState<DueChoice | null>(null);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const isPast = dueAt !== null && Date.parse(dueAt) < nowMs;

    function selectChoice(choice: DueChoice): void {
        setPressedChoice(choice);
        onChange(choice === 'none' ? null : getDueDate(choice, nowMs).toISOString());
    }

    function selectDate(date: Date): void {
        setPressedChoice(null);
        onChange(startOfMinute(date).toISOString());
    }

    return (
        <FieldGroup
            label='Due'
            hint={isPast ? 'This time has passed' : 'Optional'}
            hintColor={isPast ? 'warning' : 'muted'}
        >
            <View style={styles.chips}>
                <ChipGroup
                    label='Due'
                    options={OPTIONS}
                    selectedValue={pressedChoice ?? findDayChoice(dueAt, nowMs)}
                    onSelect={selectChoice}
                />
            </View>
            <PickerField
                label='Due'
                value={dueAt && formatDayAndTime(dueAt, nowMs)}
                placeholder='Pick a date and time'
                leading={<IconTile icon='calendar-outline' tone='neutral' size={TILE_SIZE} />}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <DatePickerSheet
                    title='Due'
                    mode='datetime'
                    value={dueAt ? new Date(dueAt) : getDueDate('today', nowMs)}
                    onSelect={selectDate}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    chips: { marginHorizontal: -SPACING.l },
});
