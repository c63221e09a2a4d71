import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { DeliveryState } from '@services/outbox/deliveryState';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import Icon from './Icon';

const MARKS = {
    pending: { icon: 'time-outline', color: 'warning', label: 'Pending' },
    failed: { icon: 'alert-circle', color: 'danger', label: 'Not sent' },
} as const;

/** Marks a record that has changes in the outbox. */
export default function DeliveryMark({ state }: { state: DeliveryState | undefined }): ReactElement | null {
    const colors = useColors();
    if (!state) return null;
    const { icon, color, label } = MARKS[state];
    return (
        <View style={styles.mark}>
            <Icon source={icon} color={colors[color]} size={16} />
            <AppText variant='label' weight='medium' color={color}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
