import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@api/schema';
import AppText from '@components/AppText';
import Button from '@components/Button';
import Icon from '@components/Icon';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { getAllowedActions, type StatusAction } from '@services/tasks/taskRules';
import { RADII, SPACING } from '@util/theme';

import { useStatusChange } from './useStatusChange';

interface StatusButton extends Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'> {
    action: StatusAction;
}

const BUTTONS: StatusButton[] = [
    { action: 'start', label: 'Start', icon: 'play', variant: 'secondary' },
    { action: 'markDone', label: 'Mark done', icon: 'checkmark-circle', variant: 'primary' },
    { action: 'reopen', label: 'Reopen', icon: 'refresh', variant: 'secondary' },
];

export default function StatusButtons({ task }: { task: Task }): ReactElement | null {
    const colors = useColors();
    const allowedActions = getAllowedActions(task, useMe());
    const { changeStatus, canUndo, undoChange } = useStatusChange(task);
    const buttons = BUTTONS.filter(({ action }) => allowedActions.includes(action));

    if (canUndo) {
        // Undo is on the left, where a double tap on Mark done does not reach it.
        return (
            <View style={styles.row}>
                <Button label='Undo' icon='arrow-undo' variant='neutral' onPress={undoChange} />
                <View role='alert' style={[styles.confirmation, { backgroundColor: colors.primarySoft }]}>
                    <Icon source='checkmark-circle' color={colors.primary} size={20} />
                    <AppText weight='semibold' color='primary' style={styles.confirmationText}>
                        Marked done
                    </AppText>
                </View>
            </View>
        );
    }
    if (buttons.length === 0) return null;
    return (
        <View style={styles.row}>
            {buttons.map(({ action, ...appearance }) => (
                <Button key={action} {...appearance} onPress={() => changeStatus(action)} style={styles.button} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.s },
    button: { flexGrow: 1, flexShrink: 1 },
    confirmation: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.s,
        borderRadius: RADII.control,
    },
    confirmationText: { flexShrink: 1 },
});
