import { type ReactElement, useState } from 'react';

import { useStore } from 'zustand';

import { createTextSchema } from '@api/textSchema';
import ActionBar from '@components/ActionBar';
import AttachPhotoButton from '@components/AttachPhotoButton';
import Composer from '@components/Composer';
import IconButton from '@components/IconButton';
import PlacemarkPickerSheet from '@components/PlacemarkPickerSheet';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { useSharePlacemark } from '@hooks/useSharePlacemark';
import type { Chat } from '@services/chat/chatTarget';
import { EMPTY_DRAFT } from '@services/chat/drafts';

import DraftPhotos from './DraftPhotos';

const MESSAGE_TEXT_SCHEMA = createTextSchema('MessageText');

export default function ChatComposer({ chat }: { chat: Chat }): ReactElement {
    const { drafts, sendMessage } = useServices().chat;
    const { text, photos } = useStore(drafts.store, (state) => state.draftsByKey[chat.key] ?? EMPTY_DRAFT);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const sharePlacemark = useSharePlacemark();
    const sendDraft = useAction(() => drafts.sendDraft(chat));
    const sendPlacemark = useAction(async (placemarkId: string) => {
        if (chat.peer && !(await sharePlacemark(placemarkId, chat.peer.userId))) return;
        await sendMessage(chat, { kind: 'placemark', placemarkId });
    });

    return (
        <ActionBar>
            {photos.length > 0 && (
                <DraftPhotos photos={photos} onRemove={(photoId) => drafts.removePhoto(chat.key, photoId)} />
            )}
            <Composer
                placeholder='Message'
                text={text}
                textSchema={MESSAGE_TEXT_SCHEMA}
                hasAttachment={photos.length > 0}
                onChangeText={(changedText) => drafts.setText(chat.key, changedText)}
                onSend={() => void sendDraft.runAction()}
            >
                <AttachPhotoButton
                    pickerKey={`chat/${chat.key}`}
                    onPick={(pickedPhotos) => drafts.addPhotos(chat.key, pickedPhotos)}
                />
                {/* Typed text gets this button's width. */}
                {text === '' && (
                    <IconButton
                        icon='location-outline'
                        label='Send a placemark'
                        variant='secondary'
                        onPress={() => setIsPickerOpen(true)}
                    />
                )}
            </Composer>
            {isPickerOpen && (
                <PlacemarkPickerSheet
                    farmId={chat.conversation?.farmId}
                    onSelect={({ id }) => void sendPlacemark.runAction(id)}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </ActionBar>
    );
}
