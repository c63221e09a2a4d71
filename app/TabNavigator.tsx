import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useServices } from '@hooks/useServices';

import { TAB_ROUTES, type TabName } from './routes';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tabs = createBottomTabNavigator();

/** The first visit to one of these is when the user can see what notifications are for. */
const NOTIFYING_TABS: string[] = ['ChatTab', 'TasksTab'] satisfies TabName[];

export default function TabNavigator(): ReactElement {
    const { notifications } = useServices();
    useNotificationNavigation();

    function handleTabFocus(name: string): void {
        if (NOTIFYING_TABS.includes(name)) void notifications.requestPermission();
    }

    return (
        <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            {Object.entries(TAB_ROUTES).map(([name, routes]) => (
                <Tabs.Screen key={name} name={name} listeners={{ focus: () => handleTabFocus(name) }}>
                    {() => <ScreenStack routes={routes} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
