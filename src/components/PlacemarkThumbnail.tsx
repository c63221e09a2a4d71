import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Placemark } from '@api/schema';
import { useColors } from '@hooks/useColors';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { RADII } from '@util/theme';

import Icon from './Icon';
import PhotoImage from './PhotoImage';
import PlacemarkTile from './PlacemarkTile';
import { PLACEMARK_APPEARANCES } from './placemarkTypes';

interface PlacemarkThumbnailProps {
    placemark: Placemark;
    size?: number;
}

/** A placemark's first photo with a badge for its type, or the type's icon if it has no photo. */
export default function PlacemarkThumbnail({ placemark, size = 56 }: PlacemarkThumbnailProps): ReactElement {
    const colors = useColors();
    const [firstPhoto] = useOwnerPhotos(placemark.id, placemark.photos);
    const { icon, iconColor } = PLACEMARK_APPEARANCES[placemark.type];
    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: colors.subtle }]}>
            {firstPhoto ? (
                <>
                    <PhotoImage photoId={firstPhoto.id} style={styles.photo} />
                    <View style={[styles.badge, { backgroundColor: colors.background }]}>
                        <PlacemarkTile type={placemark.type} size={22} isRound />
                    </View>
                </>
            ) : (
                <Icon source={icon} color={colors[iconColor]} size={size / 2} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
    photo: { width: '100%', height: '100%', borderRadius: RADII.tile },
    badge: { position: 'absolute', right: -5, bottom: -5, padding: 2, borderRadius: RADII.pill },
});
