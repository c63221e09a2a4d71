import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@hooks/useColors';

interface ScreenProps {
    children: ReactNode;
    /** Lets the content extend under the status bar. */
    isFullBleed?: boolean;
}

/** Keeps content clear of the status bar and the keyboard. The navigators keep it clear of the home indicator. */
export default function Screen({ children, isFullBleed }: ScreenProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        // Android draws edge to edge and does not resize the window, so both platforms need padding.
        <KeyboardAvoidingView
            behavior='padding'
            style={[styles.screen, { backgroundColor: colors.background, paddingTop: isFullBleed ? 0 : insets.top }]}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
