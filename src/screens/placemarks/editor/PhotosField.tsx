import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useController } from 'react-hook-form';

import type { Photo } from '@api/schema';
import AppText from '@components/AppText';
import FieldGroup from '@components/FieldGroup';
import Icon from '@components/Icon';
import PhotoViewer from '@components/PhotoViewer';
import Touchable from '@components/Touchable';
import { useAction } from '@hooks/useAction';
import { useColors } from '@hooks/useColors';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { usePlacemark } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';
import { MAX_PLACEMARK_PHOTOS } from '@services/placemarks/localPlacemark';
import { RADII, SPACING } from '@util/theme';

import PlacemarkPhoto from '../PlacemarkPhoto';
import type { PlacemarkFormControl } from './formControl';
import RemovePhotoButton from './RemovePhotoButton';

interface PhotosFieldProps {
    control: PlacemarkFormControl;
    placemarkId: string;
    /** The system's picker opens once this has resolved. */
    onBeforePick(): Promise<void>;
}

const NO_PHOTOS: Photo[] = [];

const PHOTO_ORIGINS = [
    { origin: 'camera', label: 'Camera', icon: 'camera-outline' },
    { origin: 'gallery', label: 'Gallery', icon: 'images-outline' },
] as const;

export default function PhotosField({ control, placemarkId, onBeforePick }: PhotosFieldProps): ReactElement {
    const { discardPhoto } = useServices().photos;
    const colors = useColors();
    const [viewedIndex, setViewedIndex] = useState<number | null>(null);
    const { field: addedPhotos } = useController({ control, name: 'addedPhotos' });
    const { field: removedPhotoIds } = useController({ control, name: 'removedPhotoIds' });
    const savedPhotos = useOwnerPhotos(placemarkId, usePlacemark(placemarkId)?.photos ?? NO_PHOTOS);
    const isAdded = (photoId: string): boolean => addedPhotos.value.some(({ id }) => id === photoId);
    const keptPhotos = savedPhotos.filter(({ id }) => !removedPhotoIds.value.includes(id) && !isAdded(id));
    const photos = [...keptPhotos, ...addedPhotos.value];
    const remainingCount = MAX_PLACEMARK_PHOTOS - photos.length;

    const { pickPhotos } = usePhotoPicker({
        pickerKey: `placemark/${placemarkId}`,
        onPick: (pickedPhotos) => addedPhotos.onChange([...addedPhotos.value, ...pickedPhotos]),
    });
    const picking = useAction(async (origin: 'camera' | 'gallery') => {
        await onBeforePick();
        await pickPhotos(origin, remainingCount);
    });

    function removePhoto(photoId: string): void {
        if (!isAdded(photoId)) return removedPhotoIds.onChange([...removedPhotoIds.value, photoId]);
        addedPhotos.onChange(addedPhotos.value.filter(({ id }) => id !== photoId));
        void discardPhoto(photoId);
    }

    const countText = `${photos.length} / ${MAX_PLACEMARK_PHOTOS}`;
    return (
        <FieldGroup label='Photos' hint={remainingCount > 0 ? countText : `Remove one to add another · ${countText}`}>
            <View style={styles.grid}>
                {photos.map((photo, index) => (
                    <View key={photo.id} style={styles.cell}>
                        <View style={styles.tile}>
                            <PlacemarkPhoto
                                photo={photo}
                                label={`Open photo ${index + 1}`}
                                onPress={() => setViewedIndex(index)}
                            />
                        </View>
                        <RemovePhotoButton label={`Remove photo ${index + 1}`} onPress={() => removePhoto(photo.id)} />
                    </View>
                ))}
                {remainingCount > 0 &&
                    PHOTO_ORIGINS.map(({ origin, label, icon }) => (
                        <View key={origin} style={styles.cell}>
                            <Touchable
                                disabled={picking.isRunning}
                                onPress={() => picking.runAction(origin)}
                                style={[styles.tile, styles.source, { backgroundColor: colors.primarySoft }]}
                            >
                                {picking.isRunning ? (
                                    <ActivityIndicator color={colors.primary} />
                                ) : (
                                    <Icon source={icon} color={colors.primary} size={24} />
                                )}
                                <AppText
                                    variant='caption'
                                    weight='semibold'
                                    color='primary'
                                    maxFontSizeMultiplier={1.5}
                                >
                                    {label}
                                </AppText>
                            </Touchable>
                        </View>
                    ))}
            </View>
            {viewedIndex !== null && (
                <PhotoViewer
                    photoIds={photos.map(({ id }) => id)}
                    initialIndex={viewedIndex}
                    onClose={() => setViewedIndex(null)}
                />
            )}
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
    cell: { width: '25%', height: 88, padding: SPACING.xs },
    tile: { flex: 1, borderRadius: RADII.tile, overflow: 'hidden' },
    source: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
