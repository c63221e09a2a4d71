import { useAction } from '@hooks/useAction';
import { useConfirmation } from '@hooks/useConfirmation';
import { useEnableSharing } from '@hooks/useEnableSharing';
import { useIsOffline } from '@hooks/useIsOffline';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useActiveSessions } from '@hooks/useTracks';
import { START_CONFLICT_TEXTS } from '@services/recording/sessionUploader';

/** Returns the action behind Start. It turns sharing on, and offers to end a session that another phone left active. */
export function useStartDriving(onStarted: () => void): ReturnType<typeof useAction<[machineId: string]>> {
    const { location, platform, recording, tracks } = useServices();
    const { user } = useMe();
    const isOffline = useIsOffline();
    const enableSharing = useEnableSharing();
    const requestConfirmation = useConfirmation();
    const earlierSession = useActiveSessions().find((session) => session.driverId === user.id);

    async function endEarlierSession(sessionId: string): Promise<boolean> {
        const isConfirmed = await requestConfirmation({
            title: 'End your earlier session?',
            text: 'You still have a session running that this phone is not recording. Its track is kept.',
            confirmLabel: 'End it and start',
        });
        if (isConfirmed) await tracks.endSession(sessionId);
        return isConfirmed;
    }

    return useAction(async (machineId: string) => {
        if (earlierSession && !isOffline && !(await endEarlierSession(earlierSession.id))) return;
        if (!location.sharingStore.getState().isSharingOn && !(await enableSharing())) return;
        await recording.startRecording(machineId);
        platform.device.playHapticFeedback();
        onStarted();
    }, START_CONFLICT_TEXTS);
}
