import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Placemark } from '@api/schema';
import PhotoViewer from '@components/PhotoViewer';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import type { OwnerPhoto } from '@services/photos/photo';
import { RADII, SPACING } from '@util/theme';

import PlacemarkPhoto from '../PlacemarkPhoto';

/** A mosaic of all photos. A tap opens the viewer. */
export default function PlacemarkGallery({ placemark }: { placemark: Placemark }): ReactElement | null {
    const photos = useOwnerPhotos(placemark.id, placemark.photos);
    const [viewedIndex, setViewedIndex] = useState<number | null>(null);
    if (photos.length === 0) return null;

    function renderPhoto(photo: OwnerPhoto, index: number): ReactElement {
        return (
            <PlacemarkPhoto
                key={photo.id}
                photo={photo}
                label={`Open photo ${index + 1} of ${photos.length}`}
                size={index === 0 ? 'full' : 'thumbnail'}
                onPress={() => setViewedIndex(index)}
            />
        );
    }

    const tiles = photos.map(renderPhoto);
    const firstRowCount = photos.length === 2 || photos.length > 4 ? 2 : 1;
    return (
        <View style={styles.mosaic}>
            <View style={[styles.row, styles.firstRow]}>{tiles.slice(0, firstRowCount)}</View>
            {tiles.length > firstRowCount && <View style={styles.row}>{tiles.slice(firstRowCount)}</View>}
            {viewedIndex !== null && (
                <PhotoViewer
                    photoIds={photos.map(({ id }) => id)}
                    initialIndex={viewedIndex}
                    title={placemark.name}
                    onClose={() => setViewedIndex(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    mosaic: { gap: SPACING.xs, borderRadius: RADII.card, overflow: 'hidden' },
    row: { height: 84, flexDirection: 'row', gap: SPACING.xs },
    firstRow: { height: 188 },
});
