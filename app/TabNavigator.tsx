import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_ROUTES } from './routes';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator(): ReactElement {
    return (
        <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            {Object.entries(TAB_ROUTES).map(([name, routes]) => (
                <Tabs.Screen key={name} name={name}>
                    {() => <ScreenStack routes={routes} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}
