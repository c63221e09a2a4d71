import type { ReactElement } from 'react';
import { View } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';

import type { Placemark } from '@api/schema';
import Avatar from '@components/Avatar';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import { useFriends } from '@hooks/useFriends';
import { useMe } from '@hooks/useMe';
import { useNowMs } from '@hooks/useNowMs';
import { FORMER_MEMBER_NAME } from '@util/text';
import { formatDayAndTime } from '@util/time';

/** Who added a placemark and when, and who sees it. */
export default function PlacemarkMetadata({ placemark }: { placemark: Placemark }): ReactElement {
    const { user, farm } = useMe();
    const nowMs = useNowMs(millisecondsInMinute);
    const friendNames = useFriends()
        .filter(({ userId }) => placemark.sharedFriendIds.includes(userId))
        .map(({ displayName }) => displayName);
    const creatorName =
        placemark.creatorId === user.id ? 'you' : (placemark.creator?.displayName ?? FORMER_MEMBER_NAME);
    const visibilityText = friendNames.length > 0 ? 'Visible to farm and friends' : 'Visible to the farm only';
    return (
        <View>
            <ListRow
                leading={<Avatar person={placemark.creator} />}
                title={`Added by ${creatorName}`}
                subtitle={formatDayAndTime(placemark.createdAt, nowMs)}
            />
            <ListRow
                leading={<IconTile icon='eye-outline' tone='neutral' isRound />}
                title={placemark.farmId === farm?.id ? visibilityText : 'Shared with you'}
                subtitle={[placemark.farmName, ...friendNames].join(', ')}
                hasSeparator={false}
            />
        </View>
    );
}
