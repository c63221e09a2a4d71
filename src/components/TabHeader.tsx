import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@util/theme';

import AppText from './AppText';

interface TabHeaderProps {
    title: string;
    /** The screen's primary action. */
    children?: ReactNode;
}

/** The large title of a tab's first screen. */
export default function TabHeader({ title, children }: TabHeaderProps): ReactElement {
    return (
        <View style={styles.header}>
            <AppText role='heading' variant='largeTitle' numberOfLines={1} style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        paddingHorizontal: SPACING.l,
        paddingVertical: SPACING.s,
    },
    title: { flex: 1 },
});
