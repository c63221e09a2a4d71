import type { ReactElement } from 'react';

import type { Role } from '@api/schema';
import EmptyState from '@components/EmptyState';
import IconTile from '@components/IconTile';

const TEXTS = {
    admin: 'Add a contractor, vet or mechanic by their friend code. They can chat and take tasks, but never see positions.',
    member: 'An admin can add contractors and other service providers. You can then chat with them.',
    provider: 'Share your friend code with a farm you work for. Their request will appear here.',
};

const DECORATIONS = [
    <IconTile key='chat' icon='chatbubbles' tone='info' size={44} />,
    <IconTile key='work' icon='construct' tone='warning' size={44} />,
    <IconTile key='placemark' icon='location' tone='danger' size={44} />,
    <IconTile key='task' icon='checkbox' tone='neutral' size={44} />,
];

/** role is undefined for a user without a farm. */
export default function FriendsEmptyState({ role }: { role: Role | undefined }): ReactElement {
    return (
        <EmptyState icon='people' decorations={DECORATIONS} title='No friends yet' text={TEXTS[role ?? 'provider']} />
    );
}
