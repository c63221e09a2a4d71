import type { ReactElement } from 'react';

import AppText from '@components/AppText';
import FormScrollView from '@components/FormScrollView';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';

import CreateFarmCard from './CreateFarmCard';
import JoinFarmCard from './JoinFarmCard';

/** Lets a service provider create or join a farm later. */
export default function FarmSetupScreen(): ReactElement {
    return (
        <Screen>
            <StackHeader title='Create or join a farm' />
            <OfflineStrip text='You need one for this step.' />
            <FormScrollView>
                <AppText color='muted'>You keep your chats, tasks and placemarks from other farms.</AppText>
                <CreateFarmCard />
                <JoinFarmCard />
            </FormScrollView>
        </Screen>
    );
}
