import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import MapLine from '@components/map/MapLine';
import { useServices } from '@hooks/useServices';
import { useMember } from '@hooks/useTeam';
import { FIXED_COLORS } from '@util/theme';

/** The followed member's trail. Its white outline distinguishes it from a machine's track. */
export default function FollowTrail(): ReactElement | null {
    const follow = useStore(useServices().map.store, (state) => state.follow);
    const member = useMember(follow?.userId);
    if (!follow || !member) return null;
    return (
        <MapLine
            coordinates={follow.trail}
            color={member.colour}
            outlineColor={FIXED_COLORS.white}
            accessibilityLabel={`Trail of ${member.displayName}`}
            isSelected
        />
    );
}
