import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@util/theme';

/** The scrolling body of a form. Its buttons respond to the first tap while the keyboard is open. */
export default function FormScrollView({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.l, padding: SPACING.l, paddingTop: SPACING.s },
});
