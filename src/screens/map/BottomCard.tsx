import type { ReactElement } from 'react';

import { useSelectedMapItemId } from '@hooks/useMap';
import { useMe } from '@hooks/useMe';
import { useIsRecording } from '@hooks/useRecording';
import { useServices } from '@hooks/useServices';
import { useAreTracksShown } from '@hooks/useTracks';

import PlacemarkPreviewCard from '../placemarks/PlacemarkPreviewCard';
import DayTotalsCard from '../tracks/DayTotalsCard';
import DrivingCard from '../tracks/DrivingCard';
import ProviderCard from './ProviderCard';
import TeamCard from './TeamCard';

/** The one card at the bottom of the map, chosen by what the user is doing. */
export default function BottomCard({ isCompact }: { isCompact: boolean }): ReactElement {
    const { map } = useServices();
    const { farm } = useMe();
    const placemarkId = useSelectedMapItemId('placemark');
    const isRecording = useIsRecording();
    const areTracksShown = useAreTracksShown();

    if (placemarkId !== null) return <PlacemarkPreviewCard placemarkId={placemarkId} onClose={map.clearSelection} />;
    if (!farm) return <ProviderCard />;
    if (isRecording) return <DrivingCard isCompact={isCompact} />;
    if (areTracksShown) return <DayTotalsCard isCompact={isCompact} />;
    return <TeamCard farm={farm} isCompact={isCompact} />;
}
