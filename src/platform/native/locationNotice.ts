import * as Notifications from 'expo-notifications';

import type { TrackingMode } from '../location';

export const TRACKING_NOTICES: Record<TrackingMode, { title: string; body: string }> = {
    standard: { title: 'Sharing your location', body: 'Members of your farm can see where you are.' },
    recording: { title: 'Recording your track', body: 'Members of your farm can see where you drive.' },
};

const NOTICE_ID = 'location-sharing';

/** Takes the place of the foreground service's notification on Android. Showing it again makes no sound. */
export async function showFallbackNotice(): Promise<void> {
    await Notifications.setNotificationChannelAsync(NOTICE_ID, {
        name: 'Location sharing',
        importance: Notifications.AndroidImportance.LOW,
    });
    await Notifications.scheduleNotificationAsync({
        identifier: NOTICE_ID,
        content: { ...TRACKING_NOTICES.standard, sticky: true },
        trigger: { channelId: NOTICE_ID },
    });
}

export function dismissFallbackNotice(): Promise<void> {
    return Notifications.dismissNotificationAsync(NOTICE_ID);
}
