import { canManagePlacemark } from '@services/placemarks/localPlacemark';
import { getFirstName } from '@util/text';

import { useConfirmation } from './useConfirmation';
import { useFriends } from './useFriends';
import { useMe } from './useMe';
import { useServices } from './useServices';

/**
 * Returns the function to await before a placemark is sent or linked to a user. If that user is a friend without
 * access, it asks and enqueues the share. It resolves to false if the user cancelled.
 */
export function useSharePlacemark(): (placemarkId: string, recipientId: string) => Promise<boolean> {
    const { placemarks } = useServices();
    const me = useMe();
    const friends = useFriends();
    const requestConfirmation = useConfirmation();

    return async (placemarkId, recipientId) => {
        const placemark = placemarks.store.getState().placemarksById[placemarkId];
        const friend = friends.find(({ userId }) => userId === recipientId);
        if (!placemark || !friend || placemark.sharedFriendIds.includes(recipientId)) return true;
        const friendName = getFirstName(friend.displayName);
        if (!canManagePlacemark(placemark, me)) {
            return requestConfirmation({
                icon: 'lock-closed',
                title: `${friendName} can’t see this placemark`,
                text: `Only an admin or the person who added “${placemark.name}” can share it. Until then, ${friendName} sees “Placemark not available”.`,
                confirmLabel: 'Continue anyway',
            });
        }
        const isConfirmed = await requestConfirmation({
            icon: 'people',
            title: `Share with ${friendName}?`,
            text: `${friendName} will see “${placemark.name}” with its position, note and photos.`,
            confirmLabel: 'Share placemark',
        });
        if (isConfirmed) await placemarks.sharePlacemark(placemark, recipientId);
        return isConfirmed;
    };
}
