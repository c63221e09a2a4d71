import vectors from '../../../testdata/distance-vectors.json';
import { accumulatePoint, EMPTY_ACCUMULATOR, getTotalDistanceM } from './distance';

test.each(vectors)('the distance of vector $name is $expectedDistanceM m', ({ points, expectedDistanceM }) => {
    const positions = points.map(({ lat, lng, recordedAt }) => ({ lat, lng, timestampMs: Date.parse(recordedAt) }));

    const distanceM = getTotalDistanceM(positions.reduce(accumulatePoint, EMPTY_ACCUMULATOR));

    expect(Math.abs(distanceM - expectedDistanceM)).toBeLessThanOrEqual(0.01);
});
