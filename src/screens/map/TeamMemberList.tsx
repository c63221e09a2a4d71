import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useLocatedUserIds, useMembers } from '@hooks/useTeam';
import { MAX_FONT_SCALE, RADII, SPACING } from '@util/theme';

import TeamMemberButton, { TEAM_AVATAR_SIZE } from './TeamMemberButton';

const MIN_ITEM_WIDTH = 64;
const SKELETON_ITEM_COUNT = 5;
const LIST_INSET = SPACING.xs;

/** Divides the card's width. When the list scrolls, half an item stays in view to show that it does. */
function useItemWidth(itemCount: number): number {
    const { width, fontScale } = useWindowDimensions();
    const listWidth = width - 2 * (SPACING.m + LIST_INSET);
    const fittingCount = Math.floor(listWidth / (MIN_ITEM_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)));
    if (itemCount > fittingCount) return listWidth / (fittingCount - 0.5);
    return listWidth / Math.max(itemCount, fittingCount - 1);
}

/** The user's teammates in a horizontal list, with those on the map first. */
export default function TeamMemberList(): ReactElement {
    const { user } = useMe();
    const members = useMembers();
    const locatedUserIds = useLocatedUserIds();
    const teammates = useMemo(() => {
        const others = members.filter((member) => member.userId !== user.id);
        return [
            ...others.filter((member) => locatedUserIds.includes(member.userId)),
            ...others.filter((member) => !locatedUserIds.includes(member.userId)),
        ];
    }, [members, locatedUserIds, user.id]);
    const itemWidth = useItemWidth(teammates.length);

    return (
        <FlatList
            horizontal
            data={teammates}
            keyExtractor={(member) => member.userId}
            renderItem={({ item }) => <TeamMemberButton member={item} width={itemWidth} />}
            windowSize={5}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    );
}

export function TeamMemberListSkeleton(): ReactElement {
    const fill = { backgroundColor: useColors().subtle };
    return (
        <View accessible role='progressbar' aria-label='Loading the team' style={styles.skeleton}>
            {Array.from({ length: SKELETON_ITEM_COUNT }, (_, index) => (
                <View key={index} style={styles.skeletonItem}>
                    <View style={[styles.skeletonAvatar, fill]} />
                    <View style={[styles.skeletonName, fill]} />
                    <View style={[styles.skeletonStatus, fill]} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 0, marginHorizontal: -SPACING.m },
    content: { paddingHorizontal: LIST_INSET },
    skeleton: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: LIST_INSET - SPACING.m },
    skeletonItem: { alignItems: 'center', gap: SPACING.s },
    skeletonAvatar: { width: TEAM_AVATAR_SIZE, height: TEAM_AVATAR_SIZE, borderRadius: RADII.pill },
    skeletonName: { width: 44, height: 12, borderRadius: RADII.pill },
    skeletonStatus: { width: 32, height: 12, borderRadius: RADII.pill },
});
