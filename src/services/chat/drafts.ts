import type { StoreApi } from 'zustand/vanilla';

import type { Cache } from '../cache/cache';
import type { LocalPhoto } from '../photos/photo';
import type { PhotoService } from '../photos/photoService';
import type { Chat } from './chatTarget';
import type { SendMessage } from './messageSender';

export interface Draft {
    text: string;
    photos: LocalPhoto[];
}

export const EMPTY_DRAFT: Draft = { text: '', photos: [] };

/** What the user has entered in each chat's composer, by Chat.key. */
export interface Drafts {
    store: StoreApi<{ draftsByKey: Record<string, Draft> }>;
    setText(chatKey: string, text: string): void;
    addPhotos(chatKey: string, photos: LocalPhoto[]): void;
    removePhoto(chatKey: string, photoId: string): void;
    /** Sends one message for each photo, with the text as the first one's caption. On failure the rest stays a draft. */
    sendDraft(chat: Chat): Promise<void>;
}

export function createDrafts(cache: Cache, photoService: PhotoService, sendMessage: SendMessage): Drafts {
    const store: Drafts['store'] = cache.createStore('chatDrafts', { draftsByKey: {} }, { scope: 'account' });

    const getDraft = (chatKey: string): Draft => store.getState().draftsByKey[chatKey] ?? EMPTY_DRAFT;

    function updateDraft(chatKey: string, changes: Partial<Draft>): void {
        const { [chatKey]: previousDraft = EMPTY_DRAFT, ...otherDrafts } = store.getState().draftsByKey;
        const draft = { ...previousDraft, ...changes };
        store.setState({ draftsByKey: isEmptyDraft(draft) ? otherDrafts : { ...otherDrafts, [chatKey]: draft } });
    }

    photoService.addDraftSource(() =>
        Object.values(store.getState().draftsByKey).flatMap(({ photos }) => photos.map(({ id }) => id)),
    );

    return {
        store,
        setText: (chatKey, text) => updateDraft(chatKey, { text }),
        addPhotos: (chatKey, photos) => updateDraft(chatKey, { photos: [...getDraft(chatKey).photos, ...photos] }),
        removePhoto(chatKey, photoId) {
            updateDraft(chatKey, { photos: getDraft(chatKey).photos.filter(({ id }) => id !== photoId) });
            void photoService.discardPhoto(photoId);
        },
        async sendDraft(chat) {
            let unsentDraft = getDraft(chat.key);
            // The composer is cleared at once, so that a second tap sends nothing and further typing is kept.
            updateDraft(chat.key, EMPTY_DRAFT);
            try {
                while (!isEmptyDraft(unsentDraft)) {
                    const { text } = unsentDraft;
                    const [photo, ...laterPhotos] = unsentDraft.photos;
                    await sendMessage(chat, photo ? { kind: 'photo', text, photo } : { kind: 'text', text });
                    unsentDraft = { text: '', photos: laterPhotos };
                }
            } catch (error) {
                const { text, photos } = getDraft(chat.key);
                updateDraft(chat.key, { text: unsentDraft.text + text, photos: [...unsentDraft.photos, ...photos] });
                throw error;
            }
        },
    };
}

function isEmptyDraft({ text, photos }: Draft): boolean {
    return text === '' && photos.length === 0;
}
