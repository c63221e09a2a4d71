import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { SIZES, SPACING } from '@util/theme';

interface FocusedInputScrollProps extends Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
    ref: RefObject<ScrollView | null>;
}

/** Room for the error or the button that follows a field. */
const MARGIN_BELOW_INPUT = SIZES.control + SPACING.xxl;
/** Room for a field's label. */
const MARGIN_ABOVE_INPUT = SPACING.xxl;

/** Returns the props with which a ScrollView keeps its focused input visible while the keyboard is open. */
export function useFocusedInputScroll(): FocusedInputScrollProps {
    const scrollViewRef = useRef<ScrollView>(null);
    const scrollOffsetRef = useRef(0);

    const revealFocusedInput = useCallback(() => {
        const scrollView = scrollViewRef.current;
        const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
        const viewport = input && scrollView?.getNativeScrollRef();
        // The focused input can belong to a screen that was pushed over this one.
        if (!input || !viewport?.contains(input)) return;
        input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
            viewport.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
                const hiddenHeight = inputTop + inputHeight + MARGIN_BELOW_INPUT - (viewTop + viewHeight);
                const distance = Math.min(hiddenHeight, inputTop - MARGIN_ABOVE_INPUT - viewTop);
                if (distance > 0) scrollView?.scrollTo({ y: scrollOffsetRef.current + distance });
            });
        });
    }, []);

    // The view shrinks before keyboardDidShow on iOS and after it on Android, so both events trigger the scroll.
    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
        return () => subscription.remove();
    }, [revealFocusedInput]);

    return {
        ref: scrollViewRef,
        onLayout: revealFocusedInput,
        onScroll({ nativeEvent }) {
            scrollOffsetRef.current = nativeEvent.contentOffset.y;
        },
        scrollEventThrottle: 16,
    };
}
