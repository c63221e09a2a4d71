import type { ReactElement } from 'react';

import type { Farm, Member } from '@api/schema';
import Avatar from '@components/Avatar';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useMe } from '@hooks/useMe';
import { useOpenDirectChat } from '@hooks/useOpenDirectChat';
import { useServices } from '@hooks/useServices';
import { listMemberActions, type MemberAction } from '@services/farm/memberActions';
import { formatDate } from '@util/time';

import { describeMemberAction } from './memberActionTexts';
import MenuRow from './MenuRow';

interface MemberActionsSheetProps {
    farm: Farm;
    member: Member;
    onClose(): void;
}

const ROLE_LABELS = { admin: 'Admin', member: 'Member' };
const ERROR_TEXTS = { not_found: 'This person is no longer a member' };

export default function MemberActionsSheet(props: MemberActionsSheetProps): ReactElement {
    const { farm, member, onClose } = props;
    const actions = listMemberActions(farm, useMe().membership, member);
    const openDirectChat = useOpenDirectChat();
    const roleLabel = member.userId === farm.ownerId ? 'Owner' : ROLE_LABELS[member.role];

    function openChat(): void {
        onClose();
        openDirectChat(member);
    }

    return (
        <Sheet onClose={onClose}>
            <SheetHeader
                leading={<Avatar person={member} size={56} />}
                title={member.displayName}
                subtitle={`${roleLabel} · Joined ${formatDate(member.joinedAt)}`}
                onClose={onClose}
            />
            <MenuRow icon='chatbubble' title='Chat' hasSeparator={false} onPress={openChat} />
            {actions.map((action) => (
                <ActionRow key={action} action={action} {...props} />
            ))}
        </Sheet>
    );
}

function ActionRow({
    action,
    farm,
    member,
    onClose,
}: MemberActionsSheetProps & { action: MemberAction }): ReactElement {
    const services = useServices();
    const { confirmation, successTitle } = describeMemberAction(action, member.displayName, farm.name);
    const { runAction, isRunning } = useConfirmedAction(
        confirmation,
        async () => {
            await services.farm.applyMemberAction(farm.id, member.userId, action);
            services.notices.showNotice({ kind: 'success', title: successTitle });
            onClose();
        },
        ERROR_TEXTS,
    );
    return (
        <MenuRow
            icon={confirmation.icon}
            tone={action === 'remove' ? 'danger' : 'primary'}
            title={confirmation.confirmLabel}
            hasSeparator={false}
            isBusy={isRunning}
            onPress={runAction}
        />
    );
}
