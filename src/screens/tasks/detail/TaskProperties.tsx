import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { Task } from '@api/schema';
import Avatar from '@components/Avatar';
import IconTile from '@components/IconTile';
import { isOverdue } from '@services/tasks/taskRules';
import { FORMER_MEMBER_NAME } from '@util/text';
import { formatDayAndTime } from '@util/time';

import { TILE_SIZE, useMachineLink, usePlacemarkLink } from '../useTaskLinks';
import PropertyCell from './PropertyCell';

export default function TaskProperties({ task, nowMs }: { task: Task; nowMs: number }): ReactElement {
    const { assignee, dueAt, placemarkId, machineId } = task;
    const navigation = useNavigation();
    const placemarkLink = usePlacemarkLink(placemarkId);
    const machineLink = useMachineLink(machineId, task.machineName);
    const isLate = isOverdue(task, nowMs);
    return (
        <View style={styles.grid}>
            <PropertyCell
                label='Assignee'
                value={assignee?.displayName ?? FORMER_MEMBER_NAME}
                leading={<Avatar person={assignee} size={TILE_SIZE} />}
            />
            <PropertyCell
                label={isLate ? 'Overdue' : 'Due'}
                value={dueAt ? formatDayAndTime(dueAt, nowMs) : 'No due date'}
                valueColor={isLate ? 'danger' : 'text'}
                leading={<IconTile icon='calendar-outline' tone={isLate ? 'danger' : 'neutral'} size={TILE_SIZE} />}
            />
            {placemarkId && (
                <PropertyCell
                    label='Placemark'
                    value={placemarkLink.name}
                    valueColor='muted'
                    leading={placemarkLink.tile}
                    onPress={
                        placemarkLink.isAvailable
                            ? () => navigation.navigate('PlacemarkDetail', { placemarkId })
                            : undefined
                    }
                />
            )}
            {machineId && (
                <PropertyCell
                    label='Machine'
                    value={machineLink.name}
                    leading={machineLink.tile}
                    onPress={machineLink.isAvailable ? () => navigation.navigate('Machines') : undefined}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
