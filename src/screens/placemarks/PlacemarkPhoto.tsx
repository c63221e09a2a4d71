import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconTile from '@components/IconTile';
import PhotoImage from '@components/PhotoImage';
import Touchable from '@components/Touchable';
import type { OwnerPhoto } from '@services/photos/photo';
import { SPACING } from '@util/theme';

interface PlacemarkPhotoProps {
    photo: Pick<OwnerPhoto, 'id' | 'deliveryState'>;
    label: string;
    size?: 'thumbnail' | 'full';
    onPress(): void;
}

const DELIVERY_BADGES = {
    pending: { icon: 'time-outline', tone: 'warning', label: 'pending' },
    failed: { icon: 'alert', tone: 'danger', label: 'not sent' },
} as const;

/** A tappable photo that fills its parent, with a badge until it is uploaded. */
export default function PlacemarkPhoto({ photo, label, size, onPress }: PlacemarkPhotoProps): ReactElement {
    const badge = photo.deliveryState && DELIVERY_BADGES[photo.deliveryState];
    return (
        <Touchable
            aria-label={badge ? `${label}, ${badge.label}` : label}
            onPress={() => onPress()}
            style={styles.fill}
        >
            <PhotoImage photoId={photo.id} size={size} style={styles.fill} />
            {badge && (
                <View style={styles.badge}>
                    <IconTile icon={badge.icon} tone={badge.tone} size={26} iconSize={18} isRound />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    badge: { position: 'absolute', left: SPACING.s, bottom: SPACING.s },
});
