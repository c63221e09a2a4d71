import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { useIsOffline } from '@hooks/useIsOffline';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import Icon from './Icon';

/** Shown below a header while there is no connection. text says what that means on this screen. */
export default function OfflineStrip({ text = 'Changes will be sent later.' }: { text?: string }): ReactElement | null {
    const colors = useColors();
    if (!useIsOffline()) return null;
    return (
        <View role='alert' style={[styles.strip, { backgroundColor: colors.warningSoft }]}>
            <Icon source='cloud-offline' color={colors.warning} size={20} />
            <AppText variant='label' color='warning' style={styles.text}>
                <AppText variant='label' color='warning' weight='semibold'>
                    No connection.
                </AppText>{' '}
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        marginBottom: SPACING.s,
        paddingHorizontal: SPACING.l,
        paddingVertical: SPACING.s,
    },
    text: { flex: 1 },
});
