import type { Confirmation } from '@components/ConfirmationDialog';
import { useAction } from '@hooks/useAction';
import { useConfirmation } from '@hooks/useConfirmation';
import { useServices } from '@hooks/useServices';

/** Returns the action that ends a friendship once the user has confirmed. */
export function useFriendshipRemoval(
    friendshipId: string,
    confirmation: Confirmation,
): ReturnType<typeof useAction<[]>> {
    const { friends } = useServices();
    const requestConfirmation = useConfirmation();
    return useAction(async () => {
        const isConfirmed = await requestConfirmation({ icon: 'person-remove', isDestructive: true, ...confirmation });
        if (isConfirmed) await friends.endFriendship(friendshipId);
    });
}
