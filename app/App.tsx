import { type ReactElement, useEffect, useState } from 'react';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { ICON_FONTS } from '@components/Icon';
import { useServices } from '@hooks/useServices';
import AppProviders from '@providers/AppProviders';
import FailureScreen from '@screens/FailureScreen';
import type { Services } from '@services/createServices';

import RootNavigator from './RootNavigator';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...ICON_FONTS };

export default function App({ services }: { services: Services }): ReactElement {
    return (
        <AppProviders services={services}>
            <ErrorBoundary
                onError={hideSplashScreen}
                fallbackRender={({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />}
            >
                <Startup />
            </ErrorBoundary>
        </AppProviders>
    );
}

/** Keeps the splash screen up until the fonts and the stored state are loaded. It waits for no request. */
function Startup(): ReactElement | null {
    const { runtime } = useServices();
    const { showBoundary } = useErrorBoundary();
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const [areServicesStarted, setAreServicesStarted] = useState(false);
    const isReady = areServicesStarted && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        runtime.startServices().then(() => setAreServicesStarted(true), showBoundary);
    }, [runtime, showBoundary]);

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    return isReady ? <RootNavigator /> : null;
}
