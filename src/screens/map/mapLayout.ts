import type { MapPadding } from '@platform/map';
import type { Margins } from '@util/mapCamera';
import { SIZES, SPACING } from '@util/theme';

export interface MapMeasurements {
    windowHeight: number;
    fontScale: number;
    /** The window without the tab bar. */
    mapHeight: number;
    /** The status bar and the sharing card. */
    sharingCardHeight: number;
    /** sharingCardHeight and the banner. */
    topHeight: number;
    bottomHeight: number;
    /** Measured from the bottom of the window. null while no sheet is open. */
    sheetHeight: number | null;
    hasChips: boolean;
}

export interface MapLayout {
    padding: MapPadding;
    fitMargins: Margins;
    /** True if a full-size bottom card would leave the map less than half of its height. A banner does not count. */
    isCardCompact: boolean;
    /** Where a column of buttons does not fit, they form a row or, above a sheet, leave the space to the map. */
    controlsLayout: 'column' | 'row' | 'hidden';
}

const FULL_CARD_HEIGHT = 224;
const MIN_VISIBLE_MAP_HEIGHT = 48;
const BUTTON_COUNT = 4;
const BUTTON_PITCH = SIZES.touchTarget + SPACING.s;
// How far a member's marker extends from its position, and how far its caption does.
const MARKER_MARGIN = 44;
const CAPTION_MARGIN = 64;

export function computeMapLayout(measurements: MapMeasurements): MapLayout {
    const { windowHeight, fontScale, mapHeight, sharingCardHeight, topHeight, bottomHeight, sheetHeight } =
        measurements;
    const tabBarHeight = windowHeight - mapHeight;
    const coveredBottomHeight = sheetHeight === null ? bottomHeight : Math.max(0, sheetHeight - tabBarHeight);
    const fitsColumn = mapHeight - topHeight - coveredBottomHeight >= BUTTON_COUNT * BUTTON_PITCH + SPACING.s;
    const fallbackLayout = sheetHeight === null ? 'row' : 'hidden';
    const controlsLayout = fitsColumn ? 'column' : fallbackLayout;
    const chipRowCount = measurements.hasChips ? 1 : 0;
    const controlRowCount = { column: chipRowCount, row: chipRowCount + 1, hidden: 0 }[controlsLayout];
    const coveredTopHeight = topHeight + controlRowCount * BUTTON_PITCH;
    return {
        controlsLayout,
        isCardCompact: sharingCardHeight + FULL_CARD_HEIGHT * fontScale > mapHeight / 2,
        padding: {
            top: Math.min(coveredTopHeight, mapHeight - coveredBottomHeight - MIN_VISIBLE_MAP_HEIGHT),
            bottom: coveredBottomHeight,
        },
        fitMargins: {
            top: MARKER_MARGIN,
            right: MARKER_MARGIN + (fitsColumn ? SIZES.touchTarget : 0),
            bottom: CAPTION_MARGIN,
            left: MARKER_MARGIN,
        },
    };
}
