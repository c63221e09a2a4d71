import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';

import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Dimensions } from '@util/photoFormat';

import { limitOffset, type Offset, scaleOffset } from './viewerGeometry';

export interface ZoomOptions {
    frame: Dimensions;
    /** The zoom is reset when the photo stops being the current one. */
    isCurrent: boolean;
    isZoomed: boolean;
    onZoomChange(isZoomed: boolean): void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Pinch and double tap zoom around the fingers; a drag moves a zoomed photo. */
export function useZoomGesture(
    { frame, isCurrent, isZoomed, onZoomChange }: ZoomOptions,
    aspectRatio: number,
): { gesture: ComposedGesture; zoomStyle: AnimatedStyle<ViewStyle> } {
    const scale = useSharedValue(1);
    const offset = useSharedValue({ x: 0, y: 0 });

    useEffect(() => {
        if (!isCurrent) return;
        return () => {
            scale.set(1);
            offset.set({ x: 0, y: 0 });
            onZoomChange(false);
        };
    }, [isCurrent, offset, onZoomChange, scale]);

    const getZoomedOffset = (nextScale: number, focalPoint: Offset): Offset => {
        'worklet';
        return limitOffset(
            scaleOffset(offset.get(), nextScale / scale.get(), focalPoint, frame),
            nextScale,
            frame,
            aspectRatio,
        );
    };

    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
            const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
            offset.set(getZoomedOffset(nextScale, { x: focalX, y: focalY }));
            scale.set(nextScale);
        })
        .onEnd(() => {
            scheduleOnRN(onZoomChange, scale.get() > 1);
        });
    const drag = Gesture.Pan()
        .enabled(isZoomed)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            const { x, y } = offset.get();
            offset.set(limitOffset({ x: x + changeX, y: y + changeY }, scale.get(), frame, aspectRatio));
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(MAX_TAP_DISTANCE)
        .onEnd((tap) => {
            const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
            const { x, y } = getZoomedOffset(nextScale, tap);
            offset.set(withTiming({ x, y }));
            scale.set(withTiming(nextScale));
            scheduleOnRN(onZoomChange, nextScale > 1);
        });
    const zoomStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
    }));

    return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), zoomStyle };
}
