import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import DeliveryMark from '@components/DeliveryMark';
import Icon from '@components/Icon';
import { useColors } from '@hooks/useColors';
import type { TimelineEntry } from '@services/chat/timeline';
import { SPACING } from '@util/theme';
import { formatTime } from '@util/time';

/** The line below a bubble: the delivery state of an unsent message, or the time at the end of a group. */
export default function MessageStatus({ entry }: { entry: TimelineEntry }): ReactElement | null {
    const { content, deliveryState, isOwn, endsGroup } = entry;
    const colors = useColors();
    if (!deliveryState && !endsGroup) return null;
    return (
        <View aria-hidden={!deliveryState} style={[styles.status, isOwn && styles.own]}>
            {deliveryState ? (
                <DeliveryMark state={deliveryState} />
            ) : (
                <>
                    {isOwn && <Icon source='checkmark' color={colors.muted} size={16} />}
                    <AppText variant='caption' color='muted'>
                        {formatTime(content.createdAt)}
                    </AppText>
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Both contents have the same height, so that an acknowledgement does not move the list.
    status: {
        minHeight: 24,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.xs,
    },
    own: { justifyContent: 'flex-end' },
});
