import type { ReactElement } from 'react';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import IconTile from '@components/IconTile';
import { useShareInviteCode } from '@hooks/useShareInviteCode';

const DECORATIONS = [
    <IconTile key='position' icon='navigate' tone='info' />,
    <IconTile key='machine' icon={{ material: 'tractor' }} tone='warning' />,
    <IconTile key='task' icon='checkbox' tone='warning' />,
    <IconTile key='chat' icon='chatbubbles' tone='info' />,
];

export default function NoMembersState(): ReactElement {
    const shareInviteCode = useShareInviteCode();
    return (
        <EmptyState
            icon='people'
            decorations={DECORATIONS}
            title='No members yet – share your invite code'
            text='Everyone who enters it appears here.'
        >
            <Button label='Invite your team' icon='share-outline' variant='secondary' onPress={shareInviteCode} />
        </EmptyState>
    );
}
