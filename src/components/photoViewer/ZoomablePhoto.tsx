import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePhotoLoader } from '@hooks/usePhotoLoader';
import { usePhotoSource } from '@hooks/usePhotoSource';
import { FIXED_COLORS, RADII, SPACING } from '@util/theme';

import Banner from '../Banner';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

const IMAGE_LAYOUT = { contentFit: 'contain', accessibilityLabel: '', style: StyleSheet.absoluteFill } as const;

/** One page of the viewer. The thumbnail, which is usually cached, shows until the full photo has loaded. */
export default function ZoomablePhoto({ photoId, ...zoomOptions }: ZoomOptions & { photoId: string }): ReactElement {
    const thumbnailSource = usePhotoSource(photoId, 'thumbnail');
    const { status, aspectRatio = 1, imageProps, retryLoad } = usePhotoLoader(photoId, 'full');
    const { gesture, zoomStyle } = useZoomGesture(zoomOptions, aspectRatio);
    return (
        <View style={styles.page}>
            <GestureDetector gesture={gesture}>
                <View accessible role='img' aria-label='Full-size photo' style={StyleSheet.absoluteFill}>
                    <Animated.View style={[styles.images, zoomStyle]}>
                        <Image source={thumbnailSource} {...IMAGE_LAYOUT} />
                        {status !== 'failed' && <Image {...imageProps} {...IMAGE_LAYOUT} allowDownscaling={false} />}
                    </Animated.View>
                </View>
            </GestureDetector>
            {status === 'loading' && (
                <ActivityIndicator aria-label='Loading photo' color={FIXED_COLORS.white} style={styles.progress} />
            )}
            {status === 'failed' && (
                <Banner
                    icon='cloud-offline'
                    title='Full photo not loaded'
                    action={{ label: 'Try again', onPress: retryLoad }}
                    style={styles.banner}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center' },
    images: { flex: 1, pointerEvents: 'none' },
    progress: {
        alignSelf: 'center',
        padding: SPACING.l,
        borderRadius: RADII.pill,
        backgroundColor: FIXED_COLORS.scrim,
    },
    banner: { margin: SPACING.l, marginTop: 'auto' },
});
