import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { RADII } from '@util/theme';

/** A cross on the top right corner of its parent. */
export default function RemovePhotoButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
    const colors = useColors();
    return (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
            <View style={[styles.badge, { backgroundColor: colors.text, borderColor: colors.background }]}>
                <Icon source='close' color={colors.background} size={16} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { position: 'absolute', top: -12, right: -10, alignItems: 'center', justifyContent: 'center' },
    badge: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADII.pill,
    },
});
