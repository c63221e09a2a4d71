import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@hooks/useColors';
import { FLOATING_SHADOW, RADII, SPACING } from '@util/theme';

/** A card over the map or a scrim. */
export default function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
    const colors = useColors();
    return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { gap: SPACING.m, padding: SPACING.m, borderRadius: RADII.card, boxShadow: FLOATING_SHADOW },
});
