import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import AppText from '@components/AppText';
import Button from '@components/Button';
import FloatingCard from '@components/FloatingCard';
import IconButton from '@components/IconButton';
import PlacemarkSummary from '@components/PlacemarkSummary';
import PlacemarkThumbnail from '@components/PlacemarkThumbnail';
import { usePlacemark } from '@hooks/usePlacemarks';
import { SPACING } from '@util/theme';

import DistanceFromUser from './DistanceFromUser';

interface PlacemarkPreviewCardProps {
    placemarkId: string;
    /** Also called when the placemark is no longer available. */
    onClose(): void;
}

/** What the map shows for a tapped pin. */
export default function PlacemarkPreviewCard({ placemarkId, onClose }: PlacemarkPreviewCardProps): ReactElement | null {
    const navigation = useNavigation();
    const placemark = usePlacemark(placemarkId);

    useEffect(() => {
        if (!placemark) onClose();
    }, [placemark, onClose]);

    if (!placemark) return null;
    return (
        <FloatingCard>
            <View style={styles.header}>
                <PlacemarkThumbnail placemark={placemark} size={64} />
                <View style={styles.texts}>
                    <AppText role='heading' variant='heading' numberOfLines={1}>
                        {placemark.name}
                    </AppText>
                    <PlacemarkSummary placemark={placemark} />
                    <DistanceFromUser position={placemark} />
                </View>
                <IconButton icon='close' label='Close' variant='neutral' onPress={onClose} />
            </View>
            {placemark.note !== '' && (
                <AppText variant='label' numberOfLines={2}>
                    {placemark.note}
                </AppText>
            )}
            <Button label='Open details' onPress={() => navigation.navigate('PlacemarkDetail', { placemarkId })} />
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.m },
    texts: { flex: 1 },
});
