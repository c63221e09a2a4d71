import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@hooks/useBackButton';
import { SPACING } from '@util/theme';

import { ModalSheetContainer, SHEET_HANDLE_HEIGHT, SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

interface SheetProps {
    /** Called when the user swipes the sheet away, taps the backdrop or presses Android's back button. */
    onClose(): void;
    /** Set to false for a sheet over the map, which stays usable. */
    hasBackdrop?: boolean;
    /** The largest share of the screen's height that the sheet takes. Longer content scrolls. */
    maxHeightRatio?: number;
    /** Called with the distance from the sheet's top to the bottom of the window once the content is measured. */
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
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const navigation = use(NavigationContext);
    const modalRef = useRef<BottomSheetModal>(null);
    const [contentHeight, setContentHeight] = useState<number>();
    const maxHeight = windowHeight * maxHeightRatio;
    const reportHeight = useEffectEvent((height: number) => onHeightChange?.(height));

    useEffect(() => {
        if (contentHeight) reportHeight(Math.min(SHEET_HANDLE_HEIGHT + contentHeight, maxHeight));
    }, [contentHeight, maxHeight]);

    useEffect(() => {
        const modal = modalRef.current;
        Keyboard.dismiss();
        modal?.present();
        return () => modal?.dismiss();
    }, []);

    useBackButton(onClose);

    function handleDismiss(): void {
        // The modal also reports the dismissal that follows unmounting, when the ref is already cleared.
        if (modalRef.current) onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            // By default the whole content is one accessibility element, a slider named "Bottom Sheet".
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            stackBehavior='push'
            maxDynamicContentSize={maxHeight}
            containerComponent={hasBackdrop ? ModalSheetContainer : undefined}
            backdropComponent={hasBackdrop ? SheetBackdrop : undefined}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps='handled' keyboardDismissMode='on-drag'>
                <View
                    onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
                    onAccessibilityEscape={onClose}
                >
                    {/* The content is rendered in a portal, outside its screen. */}
                    <NavigationContext value={navigation}>{children}</NavigationContext>
                    <View style={{ height: insets.bottom + SPACING.m }} />
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
