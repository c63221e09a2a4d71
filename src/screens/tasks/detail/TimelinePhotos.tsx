import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PhotoImage from '@components/PhotoImage';
import Touchable from '@components/Touchable';
import { RADII, SPACING } from '@util/theme';

interface TimelinePhotosProps {
    photoIds: string[];
    onOpenPhoto(photoId: string): void;
}

export default function TimelinePhotos({ photoIds, onOpenPhoto }: TimelinePhotosProps): ReactElement {
    return (
        <View style={styles.grid}>
            {photoIds.map((photoId) => (
                <Touchable key={photoId} aria-label='Open photo' onPress={() => onOpenPhoto(photoId)}>
                    <PhotoImage
                        photoId={photoId}
                        style={photoIds.length === 1 ? styles.singlePhoto : styles.gridPhoto}
                    />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
    singlePhoto: { width: 168, height: 120, borderRadius: RADII.tile },
    gridPhoto: { width: 88, height: 88, borderRadius: RADII.tile },
});
