import type { ReactElement, ReactNode } from 'react';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import NoticeHost from '@components/NoticeHost';
import type { Services } from '@services/createServices';

import ConfirmationProvider from './ConfirmationProvider';
import { ServicesContext } from './ServicesContext';
import ThemeProvider from './ThemeProvider';

interface AppProvidersProps {
    services: Services;
    children: ReactNode;
}

export default function AppProviders({ services, children }: AppProvidersProps): ReactElement {
    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ThemeProvider>
                        <ConfirmationProvider>{children}</ConfirmationProvider>
                        <NoticeHost />
                    </ThemeProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
}
