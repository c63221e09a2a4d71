import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import IconButton from '@components/IconButton';
import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import SectionHeader from '@components/SectionHeader';
import TabHeader from '@components/TabHeader';
import { useLoadState, useRecords } from '@hooks/useCollection';
import { useMe } from '@hooks/useMe';
import { useNowMs } from '@hooks/useNowMs';
import { useServices } from '@hooks/useServices';
import { buildChatSections } from '@services/chat/chatSections';

import ChatRow from './ChatRow';
import NewChatSheet from './NewChatSheet';
import NoDirectChats from './NoDirectChats';

export default function ChatListScreen(): ReactElement {
    const { chat, outbox } = useServices();
    const me = useMe();
    const nowMs = useNowMs(millisecondsInMinute);
    const loadState = useLoadState(chat.conversations);
    const conversations = useRecords(chat.conversations);
    const contacts = useRecords(chat.contacts);
    const { items: outboxItems } = useStore(outbox.store);
    const { readSeqs } = useStore(chat.readMarkerStore);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const sections = useMemo(
        () => buildChatSections({ me, conversations, contacts, outboxItems, readSeqs }),
        [me, conversations, contacts, outboxItems, readSeqs],
    );
    const hasDirectChats = sections.some(({ data }) => data.some((summary) => !summary.chat.isFarmChat));
    const openSheet = contacts.length > 0 ? () => setIsSheetOpen(true) : undefined;

    return (
        <Screen>
            <TabHeader title='Chat'>
                {openSheet && <IconButton icon='add' label='New chat' variant='primary' onPress={openSheet} />}
            </TabHeader>
            <OfflineStrip text='Messages will be sent later.' />
            {loadState.isLoaded ? (
                <SectionList
                    sections={sections}
                    keyExtractor={(summary) => summary.chat.conversation?.id ?? summary.chat.key}
                    stickySectionHeadersEnabled={false}
                    initialNumToRender={20}
                    contentContainerStyle={styles.fill}
                    renderSectionHeader={({ section }) =>
                        section.title ? <SectionHeader title={section.title} /> : null
                    }
                    renderItem={({ item, index, section }) => (
                        <ChatRow summary={item} nowMs={nowMs} hasSeparator={index < section.data.length - 1} />
                    )}
                    ListFooterComponent={hasDirectChats ? null : <NoDirectChats onStartChat={openSheet} />}
                    ListFooterComponentStyle={styles.fill}
                />
            ) : (
                <LoadingState loadState={loadState} errorTitle='Chats could not be loaded' />
            )}
            {isSheetOpen && <NewChatSheet contacts={contacts} onClose={() => setIsSheetOpen(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
});
