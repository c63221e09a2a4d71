import { useAction } from '@hooks/useAction';
import { useEnableSharing } from '@hooks/useEnableSharing';
import { useServices } from '@hooks/useServices';

export function useToggleSharing(): () => Promise<void> {
    const { location, platform } = useServices();
    const enableSharing = useEnableSharing();

    return useAction(() => {
        platform.device.playHapticFeedback();
        return location.sharingStore.getState().isSharingOn ? location.disableSharing() : enableSharing();
    }).runAction;
}
