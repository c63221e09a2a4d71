export const LIGHT_COLORS = {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    subtle: '#F2F4F1',
    border: '#E2E6E0',
    text: '#141A16',
    muted: '#5A655D',
    primary: '#17693F',
    onPrimary: '#FFFFFF',
    primarySoft: '#E3F2E8',
    warning: '#8A5200',
    warningSoft: '#FDF0D5',
    danger: '#BE2B22',
    dangerSoft: '#FCE8E6',
    info: '#1A5FB4',
    infoSoft: '#E4EEFB',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    background: '#0F1411',
    surface: '#19201B',
    subtle: '#212A24',
    border: '#2E3931',
    text: '#EFF3EF',
    muted: '#9FACA2',
    primary: '#62CF8F',
    onPrimary: '#08200F',
    primarySoft: '#173524',
    warning: '#F5BC55',
    warningSoft: '#3A2C0E',
    danger: '#FF8D84',
    dangerSoft: '#411B18',
    info: '#8DBBFA',
    infoSoft: '#172B47',
};

/** Colors that are the same in both themes, for content on member colors, photos and map imagery. */
export const FIXED_COLORS = {
    white: '#FFFFFF',
    black: '#141A16',
    stale: '#6E7671',
    scrim: 'rgba(0, 0, 0, 0.5)',
};

/** The foreground and background of each kind of status. */
export const TONES = {
    neutral: { foreground: 'text', background: 'subtle' },
    primary: { foreground: 'primary', background: 'primarySoft' },
    info: { foreground: 'info', background: 'infoSoft' },
    warning: { foreground: 'warning', background: 'warningSoft' },
    danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
    display: { fontSize: 44, lineHeight: 50, letterSpacing: -1, fontFamily: FONT_FAMILIES.bold },
    largeTitle: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.bold },
    title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold },
    heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.semibold },
    body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, fontFamily: FONT_FAMILIES.regular },
    label: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, fontFamily: FONT_FAMILIES.regular },
    caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontFamily: FONT_FAMILIES.medium },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const RADII = { tile: 12, control: 14, card: 20, sheet: 24, pill: 999 };

export const SIZES = {
    touchTarget: 48,
    control: 52,
    /** A button that would leave its text less than this width moves below it. */
    textBesideButton: 144,
};

export const FLOATING_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.2)';

export const MAX_FONT_SCALE = 2;

/** The body style without a line height, which misplaces the text of an iOS input. A field draws its own focus ring. */
export const INPUT_TEXT_STYLE = {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
} as const;
