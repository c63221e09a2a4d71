import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlacemarkType } from '@api/schema';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import type { Coordinates } from '@util/geo';
import { RADII, SPACING } from '@util/theme';

import PositionPreview from './PositionPreview';

interface PositionCardProps {
    type: PlacemarkType;
    position: Coordinates | null;
    /** Replaces the texts for screen readers. */
    accessibilityLabel?: string;
    /** An icon button at the trailing edge. */
    action: ReactNode;
    onPress(): void;
    /** The texts beside the map. */
    children: ReactNode;
}

export default function PositionCard(props: PositionCardProps): ReactElement {
    const { type, position, accessibilityLabel, action, onPress, children } = props;
    const colors = useColors();
    return (
        <View style={[styles.card, { backgroundColor: colors.subtle }]}>
            <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.content}>
                {position ? (
                    <PositionPreview type={type} position={position} style={styles.map} />
                ) : (
                    <View style={[styles.map, styles.placeholder, { backgroundColor: colors.primarySoft }]}>
                        <Icon source='map-outline' color={colors.primary} size={32} />
                    </View>
                )}
                <View style={styles.texts}>{children}</View>
            </Touchable>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control, overflow: 'hidden' },
    content: { flex: 1, flexDirection: 'row', gap: SPACING.m },
    map: { width: 100, minHeight: 92 },
    placeholder: { alignItems: 'center', justifyContent: 'center' },
    texts: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.s },
});
