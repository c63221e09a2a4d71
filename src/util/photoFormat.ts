const MAX_EDGE_PIXELS = 2048;

export const JPEG_QUALITY = 0.8;

export interface Dimensions {
    width: number;
    height: number;
}

/** Returns the dimensions at which a picture is stored. A small picture is never enlarged. */
export function limitPhotoDimensions({ width, height }: Dimensions): Dimensions {
    const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
