import type { Confirmation } from '@components/ConfirmationDialog';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useServices } from '@hooks/useServices';

/** Returns the action that ends a friendship once the user has confirmed. */
export function useFriendshipRemoval(
    friendshipId: string,
    confirmation: Confirmation,
): ReturnType<typeof useConfirmedAction> {
    const { friends } = useServices();
    return useConfirmedAction({ icon: 'person-remove', isDestructive: true, ...confirmation }, () =>
        friends.endFriendship(friendshipId),
    );
}
