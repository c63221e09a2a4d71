import { type ReactElement, type ReactNode, useMemo } from 'react';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';

import { useColors, useIsDarkTheme } from '@hooks/useColors';

/** A themed navigation container with the host of its sheets. */
export default function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
    const { background } = useColors();
    const isDarkTheme = useIsDarkTheme();
    const theme = useMemo<Theme>(
        () => ({ ...DefaultTheme, dark: isDarkTheme, colors: { ...DefaultTheme.colors, background } }),
        [background, isDarkTheme],
    );
    return (
        <NavigationContainer theme={theme}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
    );
}
