import { useConfirmation } from './useConfirmation';
import { useLocationAccess } from './useLocationAccess';
import { useMe } from './useMe';
import { useServices } from './useServices';

/** Returns a function that explains sharing, asks for its permissions and turns it on. It resolves to its success. */
export function useEnableSharing(): () => Promise<boolean> {
    const { location, notices, notifications, platform } = useServices();
    const { farm } = useMe();
    const { access, requestAccess } = useLocationAccess();
    const requestConfirmation = useConfirmation();

    function explainSharing(farmName: string): Promise<boolean> {
        return requestConfirmation({
            icon: 'navigate',
            title: 'Share your location?',
            text:
                `Only members of ${farmName} see your location, and only until you turn sharing off.\n\n` +
                'To keep sharing while the app is closed, allow location all the time when your phone asks.',
            confirmLabel: 'Continue',
            cancelLabel: 'Not now',
        });
    }

    /** Without this permission, Android hides the notice of the tracking service. Sharing works nevertheless. */
    async function requestNotificationPermission(): Promise<void> {
        if (await notifications.requestPermission()) return;
        notices.showNotice({
            kind: 'info',
            title: 'Notifications are off',
            text: 'The sharing notice may be hidden.',
            action: { label: 'Settings', onPress: platform.device.openSettings },
        });
    }

    return async () => {
        if (!farm) return false;
        const { hasSharedBefore } = location.sharingStore.getState();
        const needsExplanation = !hasSharedBefore || access?.permission === 'undetermined';
        if (needsExplanation && !(await explainSharing(farm.name))) return false;
        if (!(await requestAccess())) return false;
        await location.requestBackgroundAccess();
        await requestNotificationPermission();
        await location.enableSharing();
        return true;
    };
}
