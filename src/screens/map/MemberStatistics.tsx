import type { ReactElement } from 'react';

import DirectionArrow from '@components/DirectionArrow';
import StatisticsPanel, { type Statistic } from '@components/StatisticsPanel';
import {
    type Coordinates,
    formatCompassDirection,
    formatDistance,
    formatSpeed,
    getBearingDegrees,
    getDistanceM,
} from '@util/geo';

interface MemberStatisticsProps {
    position: Coordinates & { speedMps?: number | null; accuracyM: number | null };
    /** Where the distance is measured from. Without it, the distance is left out. */
    origin: Coordinates | null;
    isStale?: boolean;
}

const UNKNOWN_VALUE = '–';
const MIN_DIRECTION_DISTANCE_M = 10;

function getDistanceStatistic(origin: Coordinates, position: Coordinates): Statistic {
    const distanceM = getDistanceM(origin, position);
    if (distanceM < MIN_DIRECTION_DISTANCE_M) return { label: 'Distance', value: 'Next to you' };
    const bearingDegrees = getBearingDegrees(origin, position);
    return {
        label: `${formatCompassDirection(bearingDegrees)} of you`,
        value: formatDistance(distanceM),
        icon: <DirectionArrow bearingDegrees={bearingDegrees} />,
    };
}

export default function MemberStatistics({ position, origin, isStale }: MemberStatisticsProps): ReactElement {
    const { speedMps = null, accuracyM } = position;
    return (
        <StatisticsPanel
            statistics={[
                ...(origin ? [getDistanceStatistic(origin, position)] : []),
                {
                    label: isStale ? 'Last speed' : 'Speed',
                    value: speedMps === null ? UNKNOWN_VALUE : formatSpeed(speedMps),
                },
                { label: 'Accuracy', value: accuracyM === null ? UNKNOWN_VALUE : `±${Math.ceil(accuracyM)} m` },
            ]}
        />
    );
}
