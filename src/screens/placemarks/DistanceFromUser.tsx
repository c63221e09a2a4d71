import type { ReactElement } from 'react';

import PlacemarkDistance from '@components/PlacemarkDistance';
import { useOwnPosition } from '@hooks/useOwnPosition';
import type { Coordinates } from '@util/geo';

/** Subscribes to the phone's position itself, so that a reading does not render its parent. */
export default function DistanceFromUser({ position }: { position: Coordinates }): ReactElement {
    return <PlacemarkDistance origin={useOwnPosition()} position={position} isVerbose />;
}
