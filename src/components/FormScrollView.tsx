import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFocusedInputScroll } from '@hooks/useFocusedInputScroll';
import { SPACING } from '@util/theme';

/** The scrolling body of a form. With the keyboard open, the focused field is visible and buttons take the first tap. */
export default function FormScrollView({ children }: { children: ReactNode }): ReactElement {
    const scrollProps = useFocusedInputScroll();
    return (
        <ScrollView {...scrollProps} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.l, padding: SPACING.l, paddingTop: SPACING.s },
});
