import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useMe } from '@hooks/useMe';
import { formatFriendInvitation } from '@util/shareTexts';

import ShortCodeCard from './ShortCodeCard';

/** The code with which a farm adds the user as a friend. */
export default function FriendCodeCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
    const { friendCode } = useMe().user;
    return (
        <ShortCodeCard
            label='Your friend code'
            code={friendCode}
            shareText={formatFriendInvitation(friendCode)}
            style={style}
        />
    );
}
