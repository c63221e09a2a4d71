import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useStore } from 'zustand';

import ActionBar from '@components/ActionBar';
import Banner from '@components/Banner';
import Button from '@components/Button';
import FactList, { type Fact } from '@components/FactList';
import Screen from '@components/Screen';
import ScreenIntroduction from '@components/ScreenIntroduction';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { useUnsentCounts } from '@hooks/useUnsentCounts';
import { formatCount } from '@util/text';
import { SPACING } from '@util/theme';

import UnsentItemList from '../outbox/UnsentItemList';

const FACTS: Fact[] = [
    { icon: 'eye-off', text: 'Your phone has stopped sending your location' },
    { icon: 'phone-portrait', text: "The farm's chats, tasks and placemarks are gone from this phone" },
    { icon: 'key', text: 'To return, ask an admin for the current invite code' },
];

/** Explains the end of a membership and shows what could not be sent, before that is discarded. */
export default function DepartureScreen(): ReactElement | null {
    const { farm, outbox } = useServices();
    const departure = useStore(farm.departureStore, (state) => state.departure);
    const unsentItems = useStore(outbox.store, (state) => state.items);
    const { totalCount } = useUnsentCounts();
    const acknowledgement = useAction(farm.acknowledgeDeparture);
    if (!departure) return null;

    const hasUnsentItems = totalCount > 0;
    return (
        <Screen>
            <ScrollView contentContainerStyle={styles.content}>
                <ScreenIntroduction
                    icon='exit-outline'
                    tone='warning'
                    title={`You are no longer in ${departure.farmName}`}
                    text={
                        departure.isVoluntary
                            ? 'You left the farm.'
                            : 'An admin removed you, or you left on another phone.'
                    }
                />
                {hasUnsentItems && (
                    <>
                        <Banner
                            icon='alert-circle'
                            title={`${formatCount(totalCount, 'change')} could not be sent`}
                            text='Copy what you want to keep before you continue.'
                            style={styles.banner}
                        />
                        <UnsentItemList items={unsentItems} />
                    </>
                )}
                <FactList facts={FACTS} tone='neutral' />
            </ScrollView>
            <ActionBar>
                <Button
                    label={hasUnsentItems ? 'Discard and continue' : 'Continue'}
                    variant={hasUnsentItems ? 'danger' : 'primary'}
                    onPress={acknowledgement.runAction}
                />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.xl },
    banner: { marginHorizontal: SPACING.l, marginVertical: SPACING.s },
});
