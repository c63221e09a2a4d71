import type { Confirmation } from '@components/ConfirmationDialog';
import type { IconSource } from '@components/Icon';
import type { MemberAction } from '@services/farm/memberActions';
import { FORMER_MEMBER_NAME } from '@util/text';

export const OWNER_ERROR_TEXTS = { farm_has_members: 'Your farm has other members. Hand it to one of them first' };

interface MemberActionTexts {
    /** Its icon and confirmLabel also label the row that offers the action. */
    confirmation: Omit<Confirmation, 'icon'> & { icon: IconSource };
    successTitle: string;
}

export function describeMemberAction(action: MemberAction, memberName: string, farmName: string): MemberActionTexts {
    const textsByAction: Record<MemberAction, MemberActionTexts> = {
        promote: {
            confirmation: {
                icon: 'shield-checkmark',
                title: `Make ${memberName} an admin?`,
                text: 'Admins invite and remove members, manage machines and friends, and see every task.',
                confirmLabel: 'Make admin',
            },
            successTitle: `${memberName} is now an admin`,
        },
        demote: {
            confirmation: {
                icon: 'shield-outline',
                title: `Make ${memberName} a member?`,
                text: 'They stay in the farm, but no longer manage members, machines or friends, and see only their own tasks.',
                confirmLabel: 'Make member',
            },
            successTitle: `${memberName} is no longer an admin`,
        },
        transferOwnership: {
            confirmation: {
                icon: 'key',
                title: `Hand the farm to ${memberName}?`,
                text: `They become the owner of ${farmName} and you stay an admin. Only they can hand it back.`,
                confirmLabel: 'Hand over the farm',
                isDestructive: true,
            },
            successTitle: `${memberName} now owns ${farmName}`,
        },
        remove: {
            confirmation: {
                icon: 'person-remove',
                title: `Remove ${memberName}?`,
                text: `They lose the map, chats and tasks of ${farmName} at once, and their machine session ends. Their tasks stay and show “${FORMER_MEMBER_NAME}”. The invite code is replaced.`,
                confirmLabel: 'Remove from farm',
                isDestructive: true,
            },
            successTitle: `${memberName} was removed`,
        },
    };
    return textsByAction[action];
}
