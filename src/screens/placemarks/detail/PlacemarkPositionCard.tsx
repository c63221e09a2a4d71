import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Placemark } from '@api/schema';
import AppText from '@components/AppText';
import IconButton from '@components/IconButton';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useCopyText } from '@hooks/useCopyText';
import { formatCoordinates } from '@util/coordinateText';
import { RADII, SPACING } from '@util/theme';

import DistanceFromUser from '../DistanceFromUser';
import PositionPreview from '../PositionPreview';

interface PlacemarkPositionCardProps {
    placemark: Placemark;
    onMapPress(): void;
}

/** Where a placemark is, with its coordinates to copy. */
export default function PlacemarkPositionCard({ placemark, onMapPress }: PlacemarkPositionCardProps): ReactElement {
    const colors = useColors();
    const copyText = useCopyText('Coordinates copied');
    const coordinatesText = formatCoordinates(placemark);
    return (
        <View style={[styles.card, { backgroundColor: colors.subtle }]}>
            <Touchable aria-label='Open the map here' onPress={() => onMapPress()}>
                <PositionPreview type={placemark.type} position={placemark} style={styles.map} />
            </Touchable>
            <View style={styles.footer}>
                <View style={styles.texts}>
                    <DistanceFromUser position={placemark} />
                    <AppText variant='label' color='muted'>
                        {coordinatesText}
                    </AppText>
                </View>
                <IconButton icon='copy-outline' label='Copy coordinates' onPress={() => copyText(coordinatesText)} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADII.card, overflow: 'hidden' },
    map: { height: 136 },
    footer: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: SPACING.l },
    texts: { flex: 1, paddingVertical: SPACING.xs },
});
