import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@api/schema';
import AppText from '@components/AppText';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import type { TimelineEntry } from '@services/chat/timeline';
import { FORMER_MEMBER_NAME } from '@util/text';
import { RADII, SPACING } from '@util/theme';
import { formatTime } from '@util/time';

import MessagePhoto from './MessagePhoto';
import MessagePlacemark from './MessagePlacemark';
import SenderLine from './SenderLine';

export interface MessageHandlers {
    onSelectMessage(messageId: string): void;
    onViewPhoto(photoId: string): void;
}

export interface MessageBubbleProps extends MessageHandlers {
    entry: TimelineEntry;
    /** Undefined for a former member. */
    sender?: Person;
    showsSender: boolean;
}

export default function MessageBubble({
    entry,
    sender,
    showsSender,
    onSelectMessage,
    onViewPhoto,
}: MessageBubbleProps): ReactElement {
    const { content, isOwn, startsGroup, deliveryState } = entry;
    const colors = useColors();

    const selectMessage = (): void => onSelectMessage(content.id);
    const attribution = `${isOwn ? 'You' : (sender?.displayName ?? FORMER_MEMBER_NAME)}, ${formatTime(content.createdAt)}`;
    const ownColor = deliveryState === 'failed' ? colors.dangerSoft : colors.primarySoft;
    const cornerStyle = isOwn
        ? [styles.own, !startsGroup && styles.ownContinued]
        : [styles.received, !startsGroup && styles.receivedContinued];
    const backgroundColor = isOwn ? ownColor : colors.subtle;
    const bubbleStyle = [styles.bubble, { backgroundColor }, content.kind !== 'photo' && cornerStyle];
    const senderLine = showsSender && startsGroup && <SenderLine sender={sender} createdAt={content.createdAt} />;
    const textControlProps = {
        'aria-label': `${attribution}: ${content.text}`,
        onPress: selectMessage,
        onLongPress: selectMessage,
    };

    if (content.kind === 'text') {
        return (
            <Touchable {...textControlProps} style={[bubbleStyle, styles.text]}>
                {senderLine}
                <AppText>{content.text}</AppText>
            </Touchable>
        );
    }
    const cardStyle = [
        styles.card,
        { backgroundColor: colors.surface, borderColor: isOwn ? colors.primary : colors.border },
    ];
    return (
        <View style={[bubbleStyle, styles.attachment, content.kind === 'placemark' && cardStyle]}>
            {senderLine && <View style={styles.attachmentText}>{senderLine}</View>}
            {content.kind === 'photo' ? (
                <MessagePhoto
                    content={content}
                    attribution={attribution}
                    onView={onViewPhoto}
                    onLongPress={selectMessage}
                />
            ) : (
                <MessagePlacemark
                    placemarkId={content.placemarkId}
                    attribution={attribution}
                    onLongPress={selectMessage}
                />
            )}
            {content.text !== '' && (
                <Touchable {...textControlProps} style={styles.attachmentText}>
                    <AppText>{content.text}</AppText>
                </Touchable>
            )}
        </View>
    );
}

const JOINED_RADIUS = 6;

const styles = StyleSheet.create({
    bubble: { flexShrink: 1, borderRadius: RADII.card },
    own: { borderBottomRightRadius: JOINED_RADIUS },
    ownContinued: { borderTopRightRadius: JOINED_RADIUS },
    received: { borderBottomLeftRadius: JOINED_RADIUS },
    receivedContinued: { borderTopLeftRadius: JOINED_RADIUS },
    text: { justifyContent: 'center', paddingHorizontal: SPACING.m, paddingVertical: SPACING.s },
    attachment: { width: 272, padding: SPACING.xs },
    card: { padding: 2, borderWidth: 2 },
    attachmentText: { justifyContent: 'center', paddingHorizontal: SPACING.s, paddingVertical: SPACING.xs },
});
