import { use, useEffect } from 'react';

import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

import { useServices } from '@hooks/useServices';
import type { NotificationData } from '@platform/notifier';

import type { TabName } from './routes';

interface Destination {
    tab: TabName;
    screen: keyof ReactNavigation.RootParamList;
    params?: object;
}

function getDestination({ taskId, conversationId, friendshipId, outboxItemId }: NotificationData): Destination | null {
    if (taskId) return { tab: 'TasksTab', screen: 'TaskDetail', params: { taskId } };
    if (conversationId) return { tab: 'ChatTab', screen: 'Conversation', params: { conversationId } };
    if (friendshipId) return { tab: 'MoreTab', screen: 'Friends' };
    if (outboxItemId) return { tab: 'MoreTab', screen: 'UnsentChanges' };
    return null;
}

/** Opens what a tapped notification is about. The component that renders the tabs calls it. */
export function useNotificationNavigation(): void {
    const { notifications } = useServices();
    const container = use(NavigationContainerRefContext);

    useEffect(
        () =>
            notifications.addTapListener((data) => {
                const destination = getDestination(data);
                if (!container || !destination) return;
                const { tab, screen, params } = destination;
                const currentRoute = container.getCurrentRoute();
                if (currentRoute?.name !== screen) {
                    // initial: false keeps the tab's list below the screen, also when the tab was never opened.
                    container.dispatch(CommonActions.navigate(tab, { screen, params, initial: false }));
                } else if (!isEqual(currentRoute.params, params)) {
                    // Reusing the screen would move its typed text to another task or conversation.
                    container.dispatch(StackActions.push(screen, params));
                }
            }),
        [container, notifications],
    );
}
