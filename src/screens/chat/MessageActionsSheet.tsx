import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import Button from '@components/Button';
import FieldError from '@components/FieldError';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useCopyText } from '@hooks/useCopyText';
import { useDiscardChange } from '@hooks/useDiscardChange';
import { useMe } from '@hooks/useMe';
import { useNowMs } from '@hooks/useNowMs';
import type { Chat } from '@services/chat/chatTarget';
import type { TimelineEntry } from '@services/chat/timeline';
import { FORMER_MEMBER_NAME } from '@util/text';
import { SPACING } from '@util/theme';
import { formatDayAndTime } from '@util/time';

import { findSender } from './chatTexts';

interface MessageActionsSheetProps {
    chat: Chat;
    entry: TimelineEntry;
    onClose(): void;
}

export default function MessageActionsSheet({ chat, entry, onClose }: MessageActionsSheetProps): ReactElement {
    const { content, isOwn, outboxItem } = entry;
    const { user } = useMe();
    const nowMs = useNowMs(millisecondsInMinute);
    const copyText = useCopyText();
    const discardChange = useDiscardChange();
    const sender = isOwn ? user : findSender(chat, content.senderId);

    function copyMessage(): void {
        onClose();
        void copyText(content.text);
    }

    function discardMessage(outboxItemId: string): void {
        onClose();
        void discardChange(outboxItemId);
    }

    return (
        <Sheet onClose={onClose}>
            <SheetHeader
                title={sender?.displayName ?? FORMER_MEMBER_NAME}
                subtitle={formatDayAndTime(content.createdAt, nowMs)}
                leading={<Avatar person={sender} size={48} />}
                onClose={onClose}
            />
            <View style={styles.content}>
                {content.text !== '' && <AppText numberOfLines={4}>{content.text}</AppText>}
                {outboxItem?.failureText && <FieldError text={`Not sent. ${outboxItem.failureText}`} />}
                {content.text !== '' && (
                    <Button label='Copy text' icon='copy-outline' variant='secondary' onPress={copyMessage} />
                )}
                {outboxItem && (
                    <Button
                        label='Discard'
                        icon='trash-outline'
                        variant='dangerSoft'
                        onPress={() => discardMessage(outboxItem.id)}
                    />
                )}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.m, paddingHorizontal: SPACING.l },
});
