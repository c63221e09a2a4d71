import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatContact } from '@api/schema';
import AppText from '@components/AppText';
import IconButton from '@components/IconButton';
import StackHeader from '@components/StackHeader';
import { useRecords } from '@hooks/useCollection';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useShowOnMap } from '@hooks/useShowOnMap';
import { useMemberFix } from '@hooks/useTeam';
import type { Chat } from '@services/chat/chatTarget';
import { findContact } from '@services/chat/contactSections';
import { formatCount } from '@util/text';
import { SPACING } from '@util/theme';

import ChatAvatar from './ChatAvatar';
import { RELATION_LABELS } from './chatTexts';

export default function ConversationHeader({ chat }: { chat: Chat }): ReactElement {
    const services = useServices();
    const colors = useColors();
    const showOnMap = useShowOnMap();
    const peerFix = useMemberFix(chat.peer?.userId);
    const contact = findContact(useRecords(services.chat.contacts), chat);
    const subtitle = formatSubtitle(chat, contact, useMe().farm?.id);

    const showTeam = (): void => showOnMap(undefined, Object.values(services.team.fixes.store.getState().recordsById));
    const title = (
        <View style={styles.title}>
            <ChatAvatar chat={chat} size={40} />
            <View style={styles.texts}>
                <AppText role='heading' variant='heading' numberOfLines={1}>
                    {chat.title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant='caption' color='muted' numberOfLines={1}>
                        {subtitle}
                    </AppText>
                )}
            </View>
        </View>
    );

    return (
        <View style={[styles.header, { borderBottomColor: colors.border }]}>
            <StackHeader title={title}>
                {chat.isFarmChat && <IconButton icon='map-outline' label='Show team on map' onPress={showTeam} />}
                {peerFix && (
                    <IconButton
                        icon='map-outline'
                        label={`Show ${chat.title} on map`}
                        onPress={() => showOnMap({ kind: 'member', id: peerFix.userId }, [peerFix])}
                    />
                )}
            </StackHeader>
        </View>
    );
}

function formatSubtitle({ conversation }: Chat, contact?: ChatContact, ownFarmId?: string): string | undefined {
    if (conversation?.kind === 'farmGroup') return formatCount(conversation.participantIds.length, 'member');
    const farmReference = conversation ?? contact;
    if (farmReference && farmReference.farmId !== ownFarmId) return farmReference.farmName;
    return contact && RELATION_LABELS[contact.relation];
}

const styles = StyleSheet.create({
    header: { borderBottomWidth: 1 },
    title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m, paddingRight: SPACING.s },
    texts: { flex: 1 },
});
