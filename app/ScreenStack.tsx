import type { ComponentType, ReactElement } from 'react';

import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import type { RouteTable } from './routes';

const Stack = createStackNavigator();

// Each screen draws its own header.
const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export default function ScreenStack({ routes }: { routes: RouteTable }): ReactElement {
    return (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {Object.entries(routes).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
        </Stack.Navigator>
    );
}
