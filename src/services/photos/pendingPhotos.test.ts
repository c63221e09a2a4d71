import type { OutboxItem } from '../outbox/outboxItem';
import { applyPendingPhotos, DELETION_ENTITY, UPLOAD_ENTITY } from './pendingPhotos';

const STORED_PHOTO = { id: 'stored', width: 800, height: 600, createdAt: '2026-08-01T08:00:00Z' };

function createItem(entity: string, payload: object, changes: Partial<OutboxItem> = {}) {
    return { id: 'item', entity, payload, recordId: 'owner', failureText: null, ...changes } as OutboxItem;
}

test('a refused upload follows the stored photos and is marked failed', () => {
    const upload = createItem(UPLOAD_ENTITY, { photo: { id: 'new' } }, { failureText: 'The photo is damaged' });

    expect(applyPendingPhotos('owner', [STORED_PHOTO], [upload])).toMatchObject([
        STORED_PHOTO,
        { id: 'new', deliveryState: 'failed', outboxItemId: 'item' },
    ]);
});

test('an upload that the server already has is listed once', () => {
    const upload = createItem(UPLOAD_ENTITY, { photo: STORED_PHOTO });

    expect(applyPendingPhotos('owner', [STORED_PHOTO], [upload])).toEqual([STORED_PHOTO]);
});

test("another owner's upload is not listed", () => {
    const upload = createItem(UPLOAD_ENTITY, { photo: { id: 'new' } }, { recordId: 'other' });

    expect(applyPendingPhotos('owner', [], [upload])).toEqual([]);
});

test('an unsent deletion hides its photo', () => {
    const deletion = createItem(DELETION_ENTITY, { photoId: STORED_PHOTO.id });

    expect(applyPendingPhotos('owner', [STORED_PHOTO], [deletion])).toEqual([]);
});
