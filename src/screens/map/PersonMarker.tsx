import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import type { Person } from '@api/schema';
import Avatar from '@components/Avatar';
import MachineBadge from '@components/MachineBadge';
import { MARKER_Z_INDEXES } from '@components/map/MapMarker';
import MarkerLabel, { MARKER_LABEL_HEIGHT } from '@components/map/MarkerLabel';
import { useServices } from '@hooks/useServices';
import { useDrivenMachine } from '@hooks/useTracks';
import { isStaleAge } from '@util/fixAge';
import type { Coordinates } from '@util/geo';
import { FIXED_COLORS, RADII } from '@util/theme';

import AnimatedMarker from './AnimatedMarker';
import { describePerson } from './memberTexts';

interface PersonMarkerProps {
    person: Person;
    position: Coordinates;
    ageMs: number;
    caption: string;
    isOwn?: boolean;
}

const RING_WIDTH = 3;
const BADGE_OVERHANG = 9;
const CAPTION_GAP = 2;

// The marker's image is a square of frameSize around the avatar, extended downwards for the caption.
const PLAIN_SIZES = { avatarSize: 40, frameSize: 64 };
const OWN_SIZES = { avatarSize: 40, frameSize: 74 };
const SELECTED_SIZES = { avatarSize: 52, frameSize: 88 };

function getZIndex(isSelected: boolean, isStale: boolean): number {
    if (isSelected) return MARKER_Z_INDEXES.selected;
    return isStale ? MARKER_Z_INDEXES.staleMember : MARKER_Z_INDEXES.member;
}

/** A person's initials and machine over a caption. The user's own marker and the selected one have a halo. */
export default function PersonMarker({ person, position, ageMs, caption, isOwn }: PersonMarkerProps): ReactElement {
    const { userId, displayName, colour } = person;
    const { map } = useServices();
    const machine = useDrivenMachine(userId);
    const isSelected = useStore(
        map.store,
        (state) => state.selection?.id === userId || state.follow?.userId === userId,
    );
    const isStale = isStaleAge(ageMs);
    const unselectedSizes = isOwn ? OWN_SIZES : PLAIN_SIZES;
    const { avatarSize, frameSize } = isSelected ? SELECTED_SIZES : unselectedSizes;
    const height = (frameSize + avatarSize) / 2 + RING_WIDTH + CAPTION_GAP + MARKER_LABEL_HEIGHT;

    function selectPerson(): void {
        map.selectItem({ kind: 'member', id: userId });
        // The sheet would cover a marker in the lower half of the map.
        if (map.store.getState().follow?.userId === userId) map.startFollowing(userId);
        else map.centerOnPosition(position);
    }

    return (
        <AnimatedMarker
            position={position}
            width={frameSize}
            height={height}
            anchor={{ x: 0.5, y: frameSize / 2 / height }}
            accessibilityLabel={describePerson(`${isOwn ? 'You' : displayName} on the map`, ageMs, machine)}
            appearanceKey={[displayName, colour, caption, isStale, isSelected, machine?.kind, machine?.colour].join()}
            zIndex={getZIndex(isSelected, isStale)}
            onPress={selectPerson}
        >
            <View style={[styles.frame, { width: frameSize, height: frameSize }, (isOwn || isSelected) && styles.halo]}>
                <View style={styles.ring}>
                    <Avatar person={person} size={avatarSize} appearance={isStale ? 'stale' : 'normal'} />
                    {machine && <MachineBadge machine={machine} style={styles.badge} />}
                </View>
            </View>
            <View style={styles.caption}>
                <MarkerLabel text={caption} isMuted={isStale} />
            </View>
        </AnimatedMarker>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    halo: { borderWidth: 1, borderColor: `${FIXED_COLORS.white}B3`, backgroundColor: `${FIXED_COLORS.white}3D` },
    ring: { padding: RING_WIDTH, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.white },
    badge: { position: 'absolute', top: -BADGE_OVERHANG, right: -BADGE_OVERHANG },
    caption: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
