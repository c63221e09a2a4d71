import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { SPACING } from '@util/theme';

/** The fixed area at the bottom of a screen that holds its primary action or composer. */
export default function ActionBar({ children }: { children: ReactNode }): ReactElement {
    const colors = useColors();
    return <View style={[styles.bar, { borderTopColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
    bar: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingVertical: SPACING.m, borderTopWidth: 1 },
});
