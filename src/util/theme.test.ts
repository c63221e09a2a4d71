import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from './theme';

const WCAG_AA_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = ['text', 'muted', 'primary', 'warning', 'danger', 'info'];
const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface', 'subtle'];

const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap((foreground) => NEUTRAL_BACKGROUNDS.map((background) => ({ foreground, background }))),
    ...Object.values(TONES).flatMap((tone) => [tone, { ...tone, foreground: 'muted' as const }]),
    { foreground: 'onPrimary', background: 'primary' } as const,
];

function computeLuminance(color: string) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(foreground: string, background: string) {
    const luminances = [foreground, background].map((color) => computeLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
    { name: 'light', colors: LIGHT_COLORS },
    { name: 'dark', colors: DARK_COLORS },
])('text in the $name theme has the contrast of WCAG AA', ({ colors }) => {
    const failingPairs = COLOR_PAIRS.filter(
        ({ foreground, background }) => computeContrast(colors[foreground], colors[background]) < WCAG_AA_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
});
