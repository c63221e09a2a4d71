import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Returns a React key that changes whenever Android needs a new native map. Android reads the theme only when it creates
 * the map. It also detaches the map of a covered screen, and a reattached map resets each line to its first coordinates
 * or, if it was detached before it was ready, shows no markers and lines at all.
 */
export function useNativeMapKey(isDarkTheme: boolean, isFocused: boolean): number {
    const [state, setState] = useState({ key: 0, isDarkTheme, isFocused });
    if (isDarkTheme !== state.isDarkTheme || isFocused !== state.isFocused) {
        const needsNewMap = isFocused && Platform.OS === 'android';
        setState({ key: needsNewMap ? state.key + 1 : state.key, isDarkTheme, isFocused });
    }
    return state.key;
}
