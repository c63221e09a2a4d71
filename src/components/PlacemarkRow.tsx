import { memo, type ReactElement, useMemo } from 'react';

import type { LocalPlacemark } from '@services/placemarks/localPlacemark';
import type { Coordinates } from '@util/geo';

import ListRow from './ListRow';
import PlacemarkDistance from './PlacemarkDistance';
import PlacemarkSummary from './PlacemarkSummary';
import PlacemarkThumbnail from './PlacemarkThumbnail';

interface PlacemarkRowProps {
    placemark: LocalPlacemark;
    origin: Coordinates | null;
    /** Makes the row a radio button. */
    isSelected?: boolean;
    onPress(placemark: LocalPlacemark): void;
}

function PlacemarkRow({ placemark, origin, isSelected, onPress }: PlacemarkRowProps): ReactElement {
    // A new origin renders only the distance again.
    const thumbnail = useMemo(() => <PlacemarkThumbnail placemark={placemark} />, [placemark]);
    const summary = useMemo(() => <PlacemarkSummary placemark={placemark} />, [placemark]);
    return (
        <ListRow
            title={placemark.name}
            subtitle={summary}
            leading={thumbnail}
            trailing={<PlacemarkDistance origin={origin} position={placemark} />}
            selection={isSelected === undefined ? undefined : { role: 'radio', isSelected }}
            hasChevron={!origin && isSelected === undefined}
            onPress={() => onPress(placemark)}
        />
    );
}

export default memo(PlacemarkRow);
