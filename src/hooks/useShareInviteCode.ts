import { formatInvitation } from '@util/shareTexts';

import { useAction } from './useAction';
import { useMe } from './useMe';
import { useServices } from './useServices';

/** Returns a function that opens the share sheet with an invitation to the user's farm. It never rejects. */
export function useShareInviteCode(): () => Promise<void> {
    const { platform } = useServices();
    const { farm } = useMe();
    return useAction(async () => {
        if (farm) await platform.device.shareText(formatInvitation(farm));
    }).runAction;
}
