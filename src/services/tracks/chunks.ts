import { decode, encode } from '@mapbox/polyline';
import simplify from 'simplify-js';

import type { TrackChunk } from '@api/schema';
import { type Coordinates, getDistanceM } from '@util/geo';

/** The number of points per chunk. It equals the server's, so that a chunk from the server replaces the local one. */
export const CHUNK_SIZE = 250;

const SIMPLIFICATION_TOLERANCE_M = 1.5;

export function encodeChunk(index: number, vertices: Coordinates[]): TrackChunk {
    const origin = { lat: vertices[0]?.lat ?? 0, lng: 0 };
    const metresPerDegreeEast = getDistanceM(origin, { ...origin, lng: 1 });
    const metresPerDegreeNorth = getDistanceM(origin, { ...origin, lat: origin.lat + 1 });
    const projectedVertices = vertices.map(({ lat, lng }) => ({
        x: lng * metresPerDegreeEast,
        y: lat * metresPerDegreeNorth,
    }));
    const simplifiedVertices = simplify(projectedVertices, SIMPLIFICATION_TOLERANCE_M, true);
    return {
        index,
        polyline: encode(simplifiedVertices.map(({ x, y }) => [y / metresPerDegreeNorth, x / metresPerDegreeEast])),
    };
}

export function decodeChunks(chunks: TrackChunk[]): Coordinates[] {
    return chunks.flatMap((chunk) => decode(chunk.polyline).map(([lat, lng]) => ({ lat, lng })));
}

/** Returns chunks in index order, with each of changedChunks replacing the one that has its index. */
export function mergeChunks(chunks: TrackChunk[], changedChunks: TrackChunk[]): TrackChunk[] {
    const chunksByIndex = new Map([...chunks, ...changedChunks].map((chunk) => [chunk.index, chunk]));
    return [...chunksByIndex.values()].sort((left, right) => left.index - right.index);
}
