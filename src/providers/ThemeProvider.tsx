import { createContext, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

export const DarkThemeContext = createContext(false);

export default function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
    const isDarkTheme = useColorScheme() === 'dark';
    return (
        <DarkThemeContext value={isDarkTheme}>
            <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
            {children}
        </DarkThemeContext>
    );
}
