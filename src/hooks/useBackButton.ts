import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

/** Makes Android's back button call onPress instead of leaving the screen, while the screen is focused. */
export function useBackButton(onPress: () => void, isEnabled: boolean = true): void {
    const isActive = useIsFocused() && isEnabled;
    const handlePress = useEffectEvent(() => {
        onPress();
        return true;
    });

    useEffect(() => {
        if (!isActive) return;
        // The newest listener is called first, so subscribing only once keeps the topmost sheet first.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
        return () => subscription.remove();
    }, [isActive]);
}
