import { type ColorName, TONES } from '@util/theme';

export type ButtonVariant =
    'primary' | 'secondary' | 'neutral' | 'surface' | 'warning' | 'danger' | 'dangerSoft' | 'plain';

export const BUTTON_VARIANTS: Record<ButtonVariant | 'disabled', { foreground: ColorName; background?: ColorName }> = {
    primary: { foreground: 'onPrimary', background: 'primary' },
    secondary: TONES.primary,
    neutral: TONES.neutral,
    surface: { foreground: 'text', background: 'surface' },
    warning: { foreground: 'onPrimary', background: 'warning' },
    danger: { foreground: 'onPrimary', background: 'danger' },
    dangerSoft: TONES.danger,
    plain: { foreground: 'primary' },
    disabled: { foreground: 'muted', background: 'subtle' },
};
