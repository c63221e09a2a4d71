import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    useBottomSheet,
} from '@gorhom/bottom-sheet';

import { useColors } from '@hooks/useColors';
import { FLOATING_SHADOW, RADII } from '@util/theme';

export const SHEET_HANDLE_HEIGHT = 24;

/** Decorative. The library's handle is announced as a slider, although a sheet with one height has nothing to adjust. */
export function SheetHandle(): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={styles.handle}>
            <View style={[styles.indicator, { backgroundColor: colors.border }]} />
        </View>
    );
}

/** Decorative. The library's background is announced as a slider too. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
    const colors = useColors();
    return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

/** Closes the sheet through a button, because the library's tap gesture offers no accessibility action. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
    const { close } = useBottomSheet();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            pressBehavior='none'
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
        >
            <Pressable role='button' aria-label='Dismiss' style={StyleSheet.absoluteFill} onPress={() => close()} />
        </BottomSheetBackdrop>
    );
}

/** Keeps VoiceOver from reading the screen behind the backdrop. */
export function ModalSheetContainer({ children }: PropsWithChildren): ReactElement {
    return (
        <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { pointerEvents: 'box-none' },
    handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    indicator: { width: 40, height: 5, borderRadius: RADII.pill },
    background: { borderRadius: RADII.sheet, boxShadow: FLOATING_SHADOW, pointerEvents: 'none' },
});
