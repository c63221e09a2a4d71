import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@api/schema';
import { useColors } from '@hooks/useColors';
import { useFriends } from '@hooks/useFriends';
import { useMe } from '@hooks/useMe';
import type { LocalPlacemark } from '@services/placemarks/localPlacemark';
import { getFirstName } from '@util/text';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import DeliveryMark from './DeliveryMark';
import Icon from './Icon';
import { PLACEMARK_APPEARANCES } from './placemarkTypes';

/** The line below a placemark's name: its type, who shares it and whether it is sent. */
export default function PlacemarkSummary({ placemark }: { placemark: LocalPlacemark }): ReactElement {
    const colors = useColors();
    const isOwnFarm = useMe().farm?.id === placemark.farmId;
    const sharedFriends = useFriends().filter(({ userId }) => placemark.sharedFriendIds.includes(userId));
    const sharingText = isOwnFarm ? formatSharedFriends(sharedFriends) : placemark.farmName;
    return (
        <View style={styles.summary}>
            <AppText variant='label' color='muted'>
                {PLACEMARK_APPEARANCES[placemark.type].label}
            </AppText>
            {sharingText !== null && (
                <View style={styles.sharing}>
                    <Icon source={isOwnFarm ? 'people-outline' : 'home-outline'} color={colors.muted} size={16} />
                    <AppText variant='label' color='muted' numberOfLines={1} style={styles.sharingText}>
                        {sharingText}
                    </AppText>
                </View>
            )}
            <DeliveryMark state={placemark.deliveryState} />
        </View>
    );
}

function formatSharedFriends(friends: Person[]): string | null {
    const [firstFriend] = friends;
    if (!firstFriend) return null;
    return `Shared with ${friends.length === 1 ? getFirstName(firstFriend.displayName) : `${friends.length} friends`}`;
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.s },
    sharing: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    sharingText: { flexShrink: 1 },
});
