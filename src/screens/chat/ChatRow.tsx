import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';

import AppText from '@components/AppText';
import CountBadge from '@components/CountBadge';
import DeliveryMark from '@components/DeliveryMark';
import Icon from '@components/Icon';
import ListRow from '@components/ListRow';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { usePlacemark } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';
import type { ChatSummary } from '@services/chat/chatSections';
import { SPACING } from '@util/theme';

import ChatAvatar from './ChatAvatar';
import { getChatPreview } from './chatPreview';
import { formatActivityTime } from './chatTexts';

interface ChatRowProps {
    summary: ChatSummary;
    nowMs: number;
    hasSeparator: boolean;
}

function ChatRow({ summary, nowMs, hasSeparator }: ChatRowProps): ReactElement {
    const { chat, lastMessage, unreadCount } = summary;
    const colors = useColors();
    const navigation = useNavigation();
    const draft = useStore(useServices().chat.drafts.store, (state) => state.draftsByKey[chat.key]);
    const placemarkName = usePlacemark(lastMessage?.content.placemarkId)?.name;
    const ownUserId = useMe().user.id;

    const { prefix, text, icon, isDraft } = getChatPreview(summary, { ownUserId, draft, placemarkName });
    const isUnread = unreadCount > 0;
    const textColor = isUnread ? 'text' : 'muted';
    const time = lastMessage && formatActivityTime(lastMessage.content.createdAt, nowMs);
    const status = lastMessage?.deliveryState ? 'not sent yet' : time;
    const labelParts = [chat.title, isUnread && `${unreadCount} unread`, prefix + text, status];

    return (
        <ListRow
            title={chat.title}
            accessibilityLabel={labelParts.filter(Boolean).join(', ')}
            leading={<ChatAvatar chat={chat} size={52} />}
            hasSeparator={hasSeparator}
            onPress={() => navigation.navigate('Conversation', chat.target)}
            subtitle={
                <View style={styles.preview}>
                    {icon && <Icon source={icon} color={colors[textColor]} size={16} />}
                    <AppText
                        variant='label'
                        color={textColor}
                        weight={isUnread ? 'medium' : 'regular'}
                        numberOfLines={1}
                        style={styles.previewText}
                    >
                        {isDraft ? (
                            <AppText variant='label' weight='semibold' color='primary'>
                                {prefix}
                            </AppText>
                        ) : (
                            prefix
                        )}
                        {text}
                    </AppText>
                </View>
            }
            trailing={
                <View style={styles.status}>
                    <AppText
                        variant='caption'
                        color={isUnread ? 'primary' : 'muted'}
                        weight={isUnread ? 'semibold' : 'medium'}
                    >
                        {time}
                    </AppText>
                    <View style={styles.badgeSlot}>
                        {isUnread ? (
                            <CountBadge count={unreadCount} />
                        ) : (
                            <DeliveryMark state={lastMessage?.deliveryState} />
                        )}
                    </View>
                </View>
            }
        />
    );
}

export default memo(ChatRow, isEqual);

const styles = StyleSheet.create({
    preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    previewText: { flex: 1 },
    status: { alignItems: 'flex-end', gap: SPACING.xs },
    badgeSlot: { minHeight: 22 },
});
