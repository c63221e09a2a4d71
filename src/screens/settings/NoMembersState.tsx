import type { ReactElement } from 'react';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import { useShareInviteCode } from '@hooks/useShareInviteCode';

export default function NoMembersState(): ReactElement {
    const shareInviteCode = useShareInviteCode();
    return (
        <EmptyState
            icon='people'
            title='No members yet – share your invite code'
            text='Everyone who enters it appears here.'
        >
            <Button label='Invite your team' icon='share-outline' variant='secondary' onPress={shareInviteCode} />
        </EmptyState>
    );
}
