import type { Confirmation } from '@components/ConfirmationDialog';
import { useAction } from '@hooks/useAction';
import { useConfirmation } from '@hooks/useConfirmation';
import { useEnableSharing } from '@hooks/useEnableSharing';
import { useIsRecording } from '@hooks/useRecording';
import { useServices } from '@hooks/useServices';

const SESSION_END_CONFIRMATION: Confirmation = {
    title: 'Stop sharing and driving?',
    text: 'A track shows where you are, so turning sharing off also ends your drive. Your track so far is saved.',
    confirmLabel: 'Turn off and stop',
    cancelLabel: 'Keep driving',
    isDestructive: true,
};

export function useToggleSharing(): () => Promise<void> {
    const { location, platform } = useServices();
    const enableSharing = useEnableSharing();
    const requestConfirmation = useConfirmation();
    const isRecording = useIsRecording();

    async function disableSharing(): Promise<void> {
        if (isRecording && !(await requestConfirmation(SESSION_END_CONFIRMATION))) return;
        await location.disableSharing();
    }

    return useAction(() => {
        platform.device.playHapticFeedback();
        return location.sharingStore.getState().isSharingOn ? disableSharing() : enableSharing();
    }).runAction;
}
