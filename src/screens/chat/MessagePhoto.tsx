import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@components/AppText';
import Icon from '@components/Icon';
import PhotoImage from '@components/PhotoImage';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import type { LocalMessage } from '@services/chat/pendingMessages';
import { RADII, SPACING } from '@util/theme';

interface MessagePhotoProps {
    content: LocalMessage['content'];
    /** The sender and time, for screen readers. */
    attribution: string;
    onView(photoId: string): void;
    onLongPress(): void;
}

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

export default function MessagePhoto({ content, attribution, onView, onLongPress }: MessagePhotoProps): ReactElement {
    const colors = useColors();
    const storedPhotos = useMemo(() => (content.photo ? [content.photo] : []), [content.photo]);
    const [photo] = useOwnerPhotos(content.id, storedPhotos);

    if (!photo) {
        return (
            <Touchable
                onPress={onLongPress}
                style={[styles.frame, styles.placeholder, { backgroundColor: colors.border }]}
            >
                <Icon source='image-outline' color={colors.muted} size={32} />
                <AppText variant='label' color='muted' isCentered>
                    Photo not received yet
                </AppText>
            </Touchable>
        );
    }
    const aspectRatio = Math.min(Math.max(photo.width / photo.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    return (
        <Touchable aria-label={`${attribution}: Photo`} onPress={() => onView(photo.id)} onLongPress={onLongPress}>
            <PhotoImage photoId={photo.id} style={[styles.frame, { aspectRatio }]} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', borderRadius: RADII.card - SPACING.xs },
    placeholder: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center', gap: SPACING.s },
});
