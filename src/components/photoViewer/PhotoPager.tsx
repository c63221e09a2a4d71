import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Dimensions } from '@util/photoFormat';

import { selectPageIndex } from './viewerGeometry';
import ZoomablePhoto from './ZoomablePhoto';

interface PhotoPagerProps {
    photoIds: string[];
    index: number;
    onIndexChange(index: number): void;
}

/** A row of photos that the user swipes through. Only the current photo and its neighbors are mounted. */
export default function PhotoPager({ photoIds, index, onIndexChange }: PhotoPagerProps): ReactElement {
    const [frame, setFrame] = useState<Dimensions>({ width: 0, height: 0 });
    const [isZoomed, setIsZoomed] = useState(false);
    const pagePosition = useSharedValue(index);
    const pageCount = photoIds.length;
    const pageWidth = frame.width;

    useEffect(() => pagePosition.set(withTiming(index)), [index, pagePosition]);

    const swipe = Gesture.Pan()
        .enabled(!isZoomed)
        .maxPointers(1)
        .onUpdate(({ translationX }) => {
            pagePosition.set(index - translationX / pageWidth);
        })
        .onEnd((event) => {
            const nextIndex = selectPageIndex(event, { index, pageCount, pageWidth });
            pagePosition.set(withTiming(nextIndex));
            scheduleOnRN(onIndexChange, nextIndex);
        });
    const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -pagePosition.get() * pageWidth }] }));

    return (
        <GestureDetector gesture={swipe}>
            <View
                collapsable={false}
                style={styles.viewport}
                onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
            >
                <Animated.View style={[styles.row, { width: pageCount * pageWidth }, rowStyle]}>
                    {photoIds.map((photoId, pageIndex) => (
                        <View key={photoId} aria-hidden={pageIndex !== index} style={styles.viewport}>
                            {Math.abs(pageIndex - index) <= 1 && (
                                <ZoomablePhoto
                                    photoId={photoId}
                                    frame={frame}
                                    isCurrent={pageIndex === index}
                                    isZoomed={isZoomed}
                                    onZoomChange={setIsZoomed}
                                />
                            )}
                        </View>
                    ))}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    row: { flex: 1, flexDirection: 'row' },
});
