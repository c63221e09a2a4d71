import type { ReactElement } from 'react';

import FloatingCard from '@components/FloatingCard';
import { usePlacemarks } from '@hooks/usePlacemarks';
import { formatCount } from '@util/text';

import CardHeader from './CardHeader';

/** Tells a user without a farm what the map shows. */
export default function ProviderCard(): ReactElement {
    const placemarks = usePlacemarks();
    const farmNames = [...new Set(placemarks.map((placemark) => placemark.farmName))].sort();
    return (
        <FloatingCard>
            {placemarks.length > 0 ? (
                <CardHeader
                    icon='location'
                    title={formatCount(placemarks.length, 'shared placemark')}
                    text={`From ${farmNames.join(', ')}`}
                />
            ) : (
                <CardHeader
                    icon='location-outline'
                    title='No shared placemarks'
                    text='Gates, hazards and other places that a farm shares with you appear here.'
                />
            )}
        </FloatingCard>
    );
}
