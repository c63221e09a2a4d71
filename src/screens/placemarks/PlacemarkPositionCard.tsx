import type { ReactElement } from 'react';

import type { Placemark } from '@api/schema';
import AppText from '@components/AppText';
import IconButton from '@components/IconButton';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { formatCoordinates } from '@util/coordinateText';

import DistanceFromUser from './DistanceFromUser';
import PositionCard from './PositionCard';

interface PlacemarkPositionCardProps {
    placemark: Placemark;
    onMapPress(): void;
}

/** Where a placemark is, with its coordinates to copy. */
export default function PlacemarkPositionCard({ placemark, onMapPress }: PlacemarkPositionCardProps): ReactElement {
    const { notices, platform } = useServices();
    const coordinatesText = formatCoordinates(placemark);
    const copying = useAction(async () => {
        await platform.device.copyText(coordinatesText);
        notices.showNotice({ kind: 'success', title: 'Coordinates copied' });
    });
    return (
        <PositionCard
            type={placemark.type}
            position={placemark}
            action={<IconButton icon='copy-outline' label='Copy coordinates' onPress={copying.runAction} />}
            onPress={onMapPress}
        >
            <DistanceFromUser position={placemark} />
            <AppText variant='label' color='muted'>
                {coordinatesText}
            </AppText>
        </PositionCard>
    );
}
