import { formatShortCode } from './text';

export function formatInvitation({ name, inviteCode }: { name: string; inviteCode: string }): string {
    return `Join ${name} on Headland. Choose "Join a farm" and enter the invite code ${formatShortCode(inviteCode)}`;
}

export function formatFriendInvitation(friendCode: string): string {
    return `Add me to your farm on Headland. Open More, then Friends, and enter my friend code ${formatShortCode(friendCode)}`;
}
