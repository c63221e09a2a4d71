import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';

import Banner from './Banner';

/** Shown while the user has refused notifications. */
export default function NotificationBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
    const { notifications, platform } = useServices();
    const isDenied = useStore(notifications.permissionStore, ({ permission }) => permission === 'denied');
    if (!isDenied) return null;
    return (
        <Banner
            icon='notifications-off'
            title='Notifications are off'
            text='You may miss new tasks and messages.'
            action={{ label: 'Turn on', onPress: () => void platform.device.openSettings() }}
            style={style}
        />
    );
}
