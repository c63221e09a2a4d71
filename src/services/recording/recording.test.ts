import { moveNorth } from '@dev/simulatedRoute';

import { decodeChunks } from '../tracks/chunks';
import { appendPoint, closeOpenChunk, createRecording, getRecordedChunks, getRecordedSession } from './recording';

const SESSION = {
    id: 'session',
    farmId: 'farm',
    machineId: 'tractor',
    driverId: 'tom',
    startedAt: '1970-01-01T00:00:00Z',
};
const EMPTY_RECORDING = createRecording(SESSION, true, 0);

/** Returns 11 points along 100 m of the meridian 10° E. Those at outlierIndexes lie far to the east. */
function createPoints(...outlierIndexes: number[]) {
    return Array.from({ length: 11 }, (_, index) => ({
        ...moveNorth({ lat: 52, lng: outlierIndexes.includes(index) ? 11 : 10 }, index * 10),
        timestampMs: index * 5000,
    }));
}

test('an outlier at the end of a closed chunk adds no distance', () => {
    const points = createPoints(5);
    const firstHalf = closeOpenChunk(points.slice(0, 6).reduce(appendPoint, EMPTY_RECORDING));

    const recording = points.slice(6).reduce(appendPoint, firstHalf);

    expect(getRecordedSession(recording).distanceM).toBeCloseTo(100);
});

test('a straight line with outliers is drawn as its two ends', () => {
    const recording = createPoints(0, 5, 10).reduce(appendPoint, EMPTY_RECORDING);

    expect(decodeChunks(getRecordedChunks(recording))).toEqual([
        { lat: 52.00009, lng: 10 },
        { lat: 52.00081, lng: 10 },
    ]);
});
