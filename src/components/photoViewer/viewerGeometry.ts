import type { Dimensions } from '@util/photoFormat';

export interface Offset {
    x: number;
    y: number;
}

/** How far ahead the speed of a swipe is projected. */
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_RATIO = 0.25;

/** Returns the page on which a swipe from index comes to rest. */
export function selectPageIndex(
    { translationX, velocityX }: { translationX: number; velocityX: number },
    { index, pageCount, pageWidth }: { index: number; pageCount: number; pageWidth: number },
): number {
    'worklet';
    const projectedX = translationX + velocityX * PROJECTION_SECONDS;
    if (Math.abs(projectedX) < pageWidth * PAGE_TURN_RATIO) return index;
    return Math.max(0, Math.min(index - Math.sign(projectedX), pageCount - 1));
}

/** Limits offset, so that a photo that is fitted into frame and then enlarged by scale cannot be dragged out of view. */
export function limitOffset(offset: Offset, scale: number, frame: Dimensions, aspectRatio: number): Offset {
    'worklet';
    const photoWidth = Math.min(frame.width, frame.height * aspectRatio) * scale;
    const maxX = Math.max(0, photoWidth - frame.width) / 2;
    const maxY = Math.max(0, photoWidth / aspectRatio - frame.height) / 2;
    return { x: Math.min(Math.max(offset.x, -maxX), maxX), y: Math.min(Math.max(offset.y, -maxY), maxY) };
}

/** Returns the offset that keeps focalPoint, a position in frame, still while the scale is multiplied by factor. */
export function scaleOffset(offset: Offset, factor: number, focalPoint: Offset, frame: Dimensions): Offset {
    'worklet';
    const focalX = focalPoint.x - frame.width / 2;
    const focalY = focalPoint.y - frame.height / 2;
    return { x: focalX + (offset.x - focalX) * factor, y: focalY + (offset.y - focalY) * factor };
}
