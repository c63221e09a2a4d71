import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { useEntryStep } from '@hooks/useEntryStep';
import { useServices } from '@hooks/useServices';
import { MeContext } from '@providers/MeContext';

import NavigationRoot from './NavigationRoot';
import OnboardingNavigator from './OnboardingNavigator';
import { ENTRY_ROUTES, SIGN_IN_ROUTES } from './routes';
import TabNavigator from './TabNavigator';

export default function RootNavigator(): ReactElement {
    const { credentials, profile } = useServices();
    const isSignedIn = useStore(credentials.store, (state) => state.token !== null);
    const me = useStore(profile.store, (state) => state.me);

    if (!isSignedIn || !me) return <OnboardingNavigator routes={SIGN_IN_ROUTES} />;
    return (
        <MeContext value={me}>
            <SignedInNavigator key={me.farm?.id} />
        </MeContext>
    );
}

function SignedInNavigator(): ReactElement {
    const step = useEntryStep();
    if (step !== 'tabs') return <OnboardingNavigator key={step} routes={ENTRY_ROUTES[step]} />;
    return (
        <NavigationRoot>
            <TabNavigator />
        </NavigationRoot>
    );
}
