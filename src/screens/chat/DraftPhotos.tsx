import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import IconTile from '@components/IconTile';
import PhotoImage from '@components/PhotoImage';
import Touchable from '@components/Touchable';
import type { LocalPhoto } from '@services/photos/photo';
import { FIXED_COLORS, RADII, SPACING } from '@util/theme';

const REMOVE_COLORS = { foreground: FIXED_COLORS.white, background: FIXED_COLORS.black };

/** The picked photos above the composer, so that the user can check them and add a caption before sending. */
export default function DraftPhotos({
    photos,
    onRemove,
}: {
    photos: LocalPhoto[];
    onRemove(photoId: string): void;
}): ReactElement {
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps='handled'
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
        >
            {photos.map(({ id }, index) => (
                <Touchable key={id} aria-label={`Remove photo ${index + 1}`} onPress={() => onRemove(id)}>
                    <PhotoImage photoId={id} style={styles.photo} />
                    <View style={styles.removeMark}>
                        <IconTile icon='close' size={26} iconSize={18} customColors={REMOVE_COLORS} isRound />
                    </View>
                </Touchable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { gap: SPACING.s },
    photo: { width: 72, height: 72, borderRadius: RADII.tile },
    removeMark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
