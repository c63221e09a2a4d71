import type { ReactElement } from 'react';

import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '@hooks/useColors';

import NavigationRoot from './NavigationRoot';
import type { RouteTable } from './routes';
import ScreenStack from './ScreenStack';

/** A stack without tabs, for the steps before the app opens. */
export default function OnboardingNavigator({ routes }: { routes: RouteTable }): ReactElement {
    const colors = useColors();
    return (
        <NavigationRoot>
            <SafeAreaView edges={['bottom']} style={{ flex: 1, backgroundColor: colors.background }}>
                <ScreenStack routes={routes} />
            </SafeAreaView>
        </NavigationRoot>
    );
}
