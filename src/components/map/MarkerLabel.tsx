import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

import AppText from '../AppText';

export const MARKER_LABEL_HEIGHT = 22;

/** The caption below a marker. It ignores the system's text size, because a marker's image has a fixed size. */
export default function MarkerLabel({ text, isMuted }: { text: string; isMuted?: boolean }): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.label, { backgroundColor: colors.surface }]}>
            <AppText
                variant='caption'
                weight='semibold'
                color={isMuted ? 'muted' : 'text'}
                allowFontScaling={false}
                numberOfLines={1}
            >
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    label: {
        height: MARKER_LABEL_HEIGHT,
        maxWidth: '100%',
        alignSelf: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.s,
        borderRadius: RADII.pill,
    },
});
