import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { useBackButton } from '@hooks/useBackButton';
import { useSelectedMapItemId } from '@hooks/useMap';
import { useMe } from '@hooks/useMe';
import { useIsRecording } from '@hooks/useRecording';
import { useServices } from '@hooks/useServices';
import { useMember } from '@hooks/useTeam';
import { useAreTracksShown } from '@hooks/useTracks';

import PlacemarkPreviewCard from '../placemarks/PlacemarkPreviewCard';
import DayTotalsCard from '../tracks/DayTotalsCard';
import DrivingCard from '../tracks/DrivingCard';
import FollowCard from './FollowCard';
import ProviderCard from './ProviderCard';
import TeamCard from './TeamCard';

/** The card for what the user is doing. Only a driver who follows a teammate gets two. */
export default function BottomCards({ isCompact }: { isCompact: boolean }): ReactElement {
    const { map } = useServices();
    const { farm } = useMe();
    const placemarkId = useSelectedMapItemId('placemark');
    const isRecording = useIsRecording();
    const areTracksShown = useAreTracksShown();
    const followedMember = useMember(useStore(map.store, (state) => state.follow?.userId));
    useBackButton(map.clearSelection, placemarkId !== null);

    if (placemarkId !== null) return <PlacemarkPreviewCard placemarkId={placemarkId} onClose={map.clearSelection} />;
    if (!farm) return <ProviderCard />;
    if (isRecording || followedMember) {
        return (
            <>
                {followedMember && <FollowCard member={followedMember} />}
                {isRecording && <DrivingCard isCompact={isCompact || followedMember !== undefined} />}
            </>
        );
    }
    if (areTracksShown) return <DayTotalsCard isCompact={isCompact} />;
    return <TeamCard farm={farm} isCompact={isCompact} />;
}
