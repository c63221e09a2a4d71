import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useMe } from '@hooks/useMe';
import { formatInvitation } from '@util/shareTexts';

import ShortCodeCard from './ShortCodeCard';

/** The invite code of the user's farm. Renders nothing unless the user is an admin. */
export default function InviteCodeCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
    const { farm, membership } = useMe();
    if (!farm || membership?.role !== 'admin') return null;
    return (
        <ShortCodeCard
            label={`${farm.name} invite code`}
            code={farm.inviteCode}
            shareText={formatInvitation(farm)}
            style={style}
        />
    );
}
