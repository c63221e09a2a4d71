import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelectedMapItemId } from '@hooks/useMap';
import { useServices } from '@hooks/useServices';
import { SIZES, SPACING } from '@util/theme';

import { usePlacemarkDraftRecovery } from '../placemarks/usePlacemarkDraftRecovery';
import LocationBanner from '../sharing/LocationBanner';
import SharingCard from '../sharing/SharingCard';
import TrackSheet from '../tracks/TrackSheet';
import BottomCard from './BottomCard';
import FarmMap from './FarmMap';
import MapControls from './MapControls';
import MapStatusBar from './MapStatusBar';
import MemberSheet from './MemberSheet';

const EXPANDED_CARD_HEIGHT = 224;
// Keeps a whole marker with its caption clear of the cards and the button column.
const MARKER_MARGINS = { top: 44, right: 44 + SIZES.touchTarget, bottom: 60, left: 44 };

/** Returns a view's height and its onLayout handler. The height of 0 that a hidden tab reports is ignored. */
function useMeasuredHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
    const [height, setHeight] = useState(initialHeight);
    return [height, ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)];
}

export default function MapScreen(): ReactElement {
    const { map, location } = useServices();
    const insets = useSafeAreaInsets();
    const { height: windowHeight, fontScale } = useWindowDimensions();
    const memberId = useSelectedMapItemId('member');
    const sessionId = useSelectedMapItemId('track');
    const [mapHeight, handleMapLayout] = useMeasuredHeight(windowHeight);
    const [topHeight, handleTopLayout] = useMeasuredHeight(insets.top);
    const [cardHeight, handleCardLayout] = useMeasuredHeight(0);
    const [sheetHeight, setSheetHeight] = useState(0);
    useFocusEffect(location.watchPosition);
    usePlacemarkDraftRecovery();

    const isSheetOpen = (memberId !== null || sessionId !== null) && sheetHeight > 0;
    // A sheet starts at the bottom of the window and so covers the tab bar first.
    const coveredHeight = isSheetOpen ? Math.max(0, sheetHeight - (windowHeight - mapHeight)) : cardHeight;
    const isCompact = mapHeight - topHeight - EXPANDED_CARD_HEIGHT * fontScale < mapHeight / 2;
    const sheetProps = { onClose: map.clearSelection, onHeightChange: setSheetHeight };

    return (
        <View style={styles.screen} onLayout={handleMapLayout}>
            <FarmMap
                padding={{ top: insets.top, bottom: coveredHeight }}
                fitMargins={{ ...MARKER_MARGINS, top: topHeight - insets.top + MARKER_MARGINS.top }}
            />
            <MapStatusBar />
            <View style={[styles.top, { paddingTop: insets.top + SPACING.s }]} onLayout={handleTopLayout}>
                <SharingCard />
                <LocationBanner />
            </View>
            <MapControls />
            <View style={[styles.bottom, isSheetOpen && styles.hidden]} onLayout={handleCardLayout}>
                <BottomCard isCompact={isCompact} />
            </View>
            {memberId !== null && <MemberSheet userId={memberId} {...sheetProps} />}
            {sessionId !== null && <TrackSheet sessionId={sessionId} {...sheetProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    top: { gap: SPACING.s, paddingHorizontal: SPACING.m, pointerEvents: 'box-none' },
    bottom: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.m, pointerEvents: 'box-none' },
    hidden: { display: 'none' },
});
