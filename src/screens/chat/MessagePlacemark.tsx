import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Icon from '@components/Icon';
import IconTile from '@components/IconTile';
import PlacemarkThumbnail from '@components/PlacemarkThumbnail';
import { PLACEMARK_APPEARANCES } from '@components/placemarkTypes';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useOwnPosition } from '@hooks/useOwnPosition';
import { usePlacemark } from '@hooks/usePlacemarks';
import { useShowOnMap } from '@hooks/useShowOnMap';
import { formatDistance, getDistanceM } from '@util/geo';
import { SPACING } from '@util/theme';

interface MessagePlacemarkProps {
    placemarkId: string | null;
    /** The sender and time, for screen readers. */
    attribution: string;
    onLongPress(): void;
}

/** A message holds only the id. The card shows the placemark from the user's own list, if it is there. */
export default function MessagePlacemark({
    placemarkId,
    attribution,
    onLongPress,
}: MessagePlacemarkProps): ReactElement {
    const colors = useColors();
    const placemark = usePlacemark(placemarkId);
    const ownPosition = useOwnPosition();
    const showOnMap = useShowOnMap();

    if (!placemark) {
        return (
            <Touchable onPress={onLongPress} style={styles.card}>
                <IconTile icon='eye-off-outline' tone='neutral' />
                <AppText variant='label' weight='medium' color='muted' style={styles.texts}>
                    Placemark not available
                </AppText>
            </Touchable>
        );
    }
    const distance = ownPosition && formatDistance(getDistanceM(ownPosition, placemark));
    const details = [PLACEMARK_APPEARANCES[placemark.type].label, distance].filter(Boolean).join(' · ');
    return (
        <Touchable
            aria-label={`${attribution}: ${placemark.name}, ${details}. Show on map`}
            onPress={() => showOnMap({ kind: 'placemark', id: placemark.id }, [placemark])}
            onLongPress={onLongPress}
            style={styles.card}
        >
            <PlacemarkThumbnail placemark={placemark} size={60} />
            <View style={styles.texts}>
                <AppText weight='semibold' numberOfLines={2}>
                    {placemark.name}
                </AppText>
                <AppText variant='label' color='muted'>
                    {details}
                </AppText>
                <View style={styles.link}>
                    <AppText variant='label' weight='semibold' color='primary' style={styles.linkText}>
                        Show on map
                    </AppText>
                    <Icon source='chevron-forward' color={colors.primary} size={16} />
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        padding: SPACING.s,
    },
    texts: { flex: 1 },
    link: { flexDirection: 'row', alignItems: 'center' },
    linkText: { flexShrink: 1 },
});
