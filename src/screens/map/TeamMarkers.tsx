import { memo, type ReactElement } from 'react';

import { useStore } from 'zustand';

import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useLocatedUserIds, useMember, useMemberFix } from '@hooks/useTeam';
import { getPerson } from '@services/session/profileService';
import { formatShortAge } from '@util/fixAge';

import PersonMarker from './PersonMarker';
import { useFixAgeMs } from './useFixAgeMs';

/** Subscribes to one member, so that a fix renders no other marker. */
const MemberMarker = memo(function MemberMarker({ userId }: { userId: string }) {
    const member = useMember(userId);
    const fix = useMemberFix(userId);
    const ageMs = useFixAgeMs(fix);
    if (!member || !fix) return null;
    return <PersonMarker person={member} position={fix} ageMs={ageMs} caption={formatShortAge(ageMs)} />;
});

/** Shows the phone's position, also while sharing is off. Without one, it shows the fix that teammates see. */
const OwnMarker = memo(function OwnMarker() {
    const { user } = useMe();
    const reading = useStore(useServices().location.positionStore, (state) => state.position);
    const fix = useMemberFix(reading ? null : user.id);
    const ageMs = useFixAgeMs(fix);
    const position = reading ?? fix;
    if (!position) return null;
    return <PersonMarker person={getPerson(user)} position={position} ageMs={ageMs} caption='You' isOwn />;
});

export default function TeamMarkers(): ReactElement {
    const { user } = useMe();
    const teammateIds = useLocatedUserIds().filter((userId) => userId !== user.id);
    return (
        <>
            <OwnMarker />
            {teammateIds.map((userId) => (
                <MemberMarker key={userId} userId={userId} />
            ))}
        </>
    );
}
