import { memo, type ReactElement } from 'react';

import type { Member } from '@api/schema';
import Avatar from '@components/Avatar';
import ListRow from '@components/ListRow';
import { useMe } from '@hooks/useMe';

import RolePill from './RolePill';

interface MemberRowProps {
    member: Member;
    onSelect(userId: string): void;
}

function MemberRow({ member, onSelect }: MemberRowProps): ReactElement {
    const isCurrentUser = useMe().user.id === member.userId;
    return (
        <ListRow
            leading={<Avatar person={member} size={44} />}
            title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
            subtitle={member.sharingOn ? 'Sharing location' : 'Not sharing'}
            trailing={<RolePill member={member} />}
            hasChevron={!isCurrentUser}
            onPress={isCurrentUser ? undefined : () => onSelect(member.userId)}
        />
    );
}

export default memo(MemberRow);
