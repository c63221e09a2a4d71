import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Image } from 'expo-image';

import type { PhotoSize } from '@api/schema';
import { useColors } from '@hooks/useColors';
import { usePhotoLoader } from '@hooks/usePhotoLoader';

import Icon from './Icon';

interface PhotoImageProps {
    photoId: string;
    size?: PhotoSize;
    /** The accessible name. Omit it inside a control that has its own. */
    label?: string;
    /** Sets the size and shape, which the photo fills. */
    style?: StyleProp<ViewStyle>;
}

const PLACEHOLDER_ICONS = { loading: 'image-outline', failed: 'cloud-offline-outline' } as const;

/** A photo from the server or, while it is unsent, from the phone. */
export default function PhotoImage({ photoId, size = 'thumbnail', label, style }: PhotoImageProps): ReactElement {
    const colors = useColors();
    const { status, imageProps } = usePhotoLoader(photoId, size);
    const hasFailed = status === 'failed';
    return (
        <View
            accessible={label !== undefined}
            role='img'
            aria-hidden={label === undefined}
            aria-label={label && hasFailed ? `${label}, not loaded` : label}
            style={[styles.frame, { backgroundColor: colors.border }, style]}
        >
            {status !== 'loaded' && <Icon source={PLACEHOLDER_ICONS[status]} color={colors.muted} size={24} />}
            {!hasFailed && (
                <Image {...imageProps} recyclingKey={photoId} accessibilityLabel='' style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
