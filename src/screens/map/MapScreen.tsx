import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelectedMapItemId } from '@hooks/useMap';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

import { usePlacemarkDraftRecovery } from '../placemarks/usePlacemarkDraftRecovery';
import LocationBanner from '../sharing/LocationBanner';
import SharingCard from '../sharing/SharingCard';
import TrackSheet from '../tracks/TrackSheet';
import BottomCards from './BottomCards';
import FarmMap from './FarmMap';
import MapControls from './MapControls';
import MapStatusBar from './MapStatusBar';
import MemberSheet from './MemberSheet';
import { useMapLayout } from './useMapLayout';

export default function MapScreen(): ReactElement {
    const { map, location, platform } = useServices();
    const insets = useSafeAreaInsets();
    const memberId = useSelectedMapItemId('member');
    const sessionId = useSelectedMapItemId('track');
    const isSheetOpen = memberId !== null || sessionId !== null;
    const [sheetHeight, setSheetHeight] = useState<number | null>(null);
    const { padding, fitMargins, isCardCompact, controlsLayout, createLayoutHandler } = useMapLayout(
        isSheetOpen ? sheetHeight : null,
    );
    const sheetProps = { onClose: map.clearSelection, onHeightChange: setSheetHeight };
    useFocusEffect(location.watchPosition);
    usePlacemarkDraftRecovery();

    return (
        <View style={styles.screen} onLayout={createLayoutHandler('mapHeight')}>
            <FarmMap padding={padding} fitMargins={fitMargins} />
            <MapStatusBar />
            <View style={styles.top} onLayout={createLayoutHandler('topHeight')}>
                <View style={styles.sharingCard} onLayout={createLayoutHandler('sharingCardHeight')}>
                    <View style={{ height: insets.top }} />
                    <SharingCard />
                </View>
                {/* On a short screen, a banner and a sheet together would cover the whole map. */}
                {!(isSheetOpen && isCardCompact) && <LocationBanner isCompact={isCardCompact} />}
            </View>
            <View style={styles.controls}>
                {platform.map.isAvailable && controlsLayout !== 'hidden' && (
                    <MapControls isHorizontal={controlsLayout === 'row'} />
                )}
            </View>
            <View style={[styles.bottom, isSheetOpen && styles.hidden]} onLayout={createLayoutHandler('bottomHeight')}>
                <BottomCards isCompact={isCardCompact} />
            </View>
            {memberId !== null && <MemberSheet userId={memberId} {...sheetProps} />}
            {sessionId !== null && <TrackSheet sessionId={sessionId} {...sheetProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    top: { gap: SPACING.s, paddingHorizontal: SPACING.m, pointerEvents: 'box-none' },
    sharingCard: { gap: SPACING.s, pointerEvents: 'box-none' },
    controls: { flex: 1, paddingTop: SPACING.s, pointerEvents: 'box-none' },
    bottom: { gap: SPACING.s, paddingHorizontal: SPACING.m, paddingBottom: SPACING.m, pointerEvents: 'box-none' },
    hidden: { display: 'none' },
});
