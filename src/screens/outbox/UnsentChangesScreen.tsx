import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { useStore } from 'zustand';

import ActionBar from '@components/ActionBar';
import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import IconTile from '@components/IconTile';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import SectionHeader from '@components/SectionHeader';
import StackHeader from '@components/StackHeader';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import type { OutboxItem } from '@services/outbox/outboxItem';
import { selectDeliverableItems } from '@services/outbox/scheduling';
import { groupUnsentChanges } from '@services/outbox/unsentChanges';

import UnsentChangeRow from './UnsentChangeRow';

const DECORATIONS = [
    <IconTile key='task' icon='checkbox' tone='info' />,
    <IconTile key='message' icon='chatbubble' tone='warning' />,
    <IconTile key='photo' icon='image' tone='warning' />,
    <IconTile key='placemark' icon='location' tone='info' />,
];

export default function UnsentChangesScreen(): ReactElement {
    const items = useStore(useServices().outbox.store, (state) => state.items);
    return (
        <Screen>
            <StackHeader title='Unsent changes' />
            <OfflineStrip />
            {items.length > 0 ? (
                <UnsentChangeSections items={items} />
            ) : (
                <EmptyState
                    icon='cloud-done'
                    decorations={DECORATIONS}
                    title='Everything is sent'
                    text='What you do without signal waits here, and is sent by itself when the connection returns.'
                />
            )}
        </Screen>
    );
}

function UnsentChangeSections({ items }: { items: OutboxItem[] }): ReactElement {
    const deliverableItems = new Set(selectDeliverableItems(items));
    const listedItems = groupUnsentChanges(items).map(({ item }) => item);
    const sections = [
        { key: 'Not sent', color: 'danger' as const, data: listedItems.filter((item) => item.failureText !== null) },
        { key: 'Pending', color: 'warning' as const, data: listedItems.filter((item) => item.failureText === null) },
    ];
    return (
        <>
            <SectionList
                sections={sections.filter(({ data }) => data.length > 0)}
                stickySectionHeadersEnabled={false}
                keyExtractor={({ id }) => id}
                renderSectionHeader={({ section }) => (
                    <SectionHeader title={section.key} color={section.color} count={section.data.length} />
                )}
                renderItem={({ item }) => <UnsentChangeRow item={item} isBlocked={!deliverableItems.has(item)} />}
            />
            {deliverableItems.size > 0 && <SendNowBar />}
        </>
    );
}

function SendNowBar(): ReactElement {
    const { connectionStore, notices, outbox } = useServices();
    const { runAction: sendChanges, isRunning } = useAction(async () => {
        await outbox.retryImmediately();
        if (!selectDeliverableItems(outbox.store.getState().items).some(({ attempts }) => attempts > 0)) return;
        notices.showNotice({
            kind: 'info',
            title: connectionStore.getState().isOffline ? 'Still no connection' : 'The server did not answer',
            text: 'Your changes are safe on this phone. The app keeps trying.',
        });
    });
    return (
        <ActionBar>
            <Button label='Send now' icon='cloud-upload-outline' isBusy={isRunning} onPress={sendChanges} />
        </ActionBar>
    );
}
