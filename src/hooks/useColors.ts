import { use } from 'react';

import { DarkThemeContext } from '@providers/ThemeProvider';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@util/theme';

export function useIsDarkTheme(): boolean {
    return use(DarkThemeContext);
}

export function useColors(): Colors {
    return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
