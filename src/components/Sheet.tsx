import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@hooks/useColors';
import { FLOATING_SHADOW, RADII, SPACING } from '@util/theme';

interface SheetProps {
    /** Called when the user swipes the sheet away, taps the backdrop or presses Android's back button. */
    onClose(): void;
    /** Set to false for a sheet over the map, which stays usable. */
    hasBackdrop?: boolean;
    /** The largest share of the screen's height that the sheet takes. Longer content scrolls. */
    maxHeightRatio?: number;
    /** Called with the distance from the sheet's top to the bottom of the window whenever the sheet comes to rest. */
    onHeightChange?(height: number): void;
    children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted and its screen is focused. */
export default function Sheet(props: SheetProps): ReactElement | null {
    return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
    onClose,
    hasBackdrop = true,
    maxHeightRatio = 0.85,
    onHeightChange,
    children,
}: SheetProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const navigation = use(NavigationContext);
    const modalRef = useRef<BottomSheetModal>(null);

    useEffect(() => {
        const modal = modalRef.current;
        Keyboard.dismiss();
        modal?.present();
        return () => modal?.dismiss();
    }, []);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    function handleDismiss(): void {
        // The modal also reports the dismissal that follows unmounting, when the ref is already cleared.
        if (modalRef.current) onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior='push'
            maxDynamicContentSize={windowHeight * maxHeightRatio}
            backdropComponent={hasBackdrop ? Backdrop : undefined}
            backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
            handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
            onChange={(_, position) => onHeightChange?.(windowHeight - position)}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.m }}
            >
                {/* The content is rendered in a portal, outside its screen. */}
                <NavigationContext value={navigation}>{children}</NavigationContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel='Dismiss' />;
}

const styles = StyleSheet.create({
    background: { borderRadius: RADII.sheet, boxShadow: FLOATING_SHADOW },
    handle: { width: 40, height: 5 },
});
