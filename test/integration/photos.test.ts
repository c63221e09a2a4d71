import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import { applyPendingPhotos } from '@services/photos/pendingPhotos';
import { createTeam } from '@test/support/accounts';
import { restartApp, startPhone, waitForSynchronization } from '@test/support/phone';

/** Tom's phone is offline and has queued one photo for a stored placemark. */
async function queuePhotoOffline() {
    const { anna, tom, farm } = await createTeam();
    const owner = { ownerType: 'placemark', ownerId: randomUUID() } as const;
    await readResponse(
        tom.api.POST('/farms/{farmId}/placemarks', {
            params: { path: { farmId: farm.id } },
            body: { id: owner.ownerId, type: 'gullyCover', name: 'Pond drain', lat: 52, lng: 10, visibility: 'farm' },
        }),
    );
    const phone = await startPhone(tom);
    phone.platform.network.setOnline(false);
    const [photo] = await phone.photos.pickPhotos({ origin: 'camera', maxCount: 1, pickerKey: 'placemark' });
    await phone.photos.enqueueUpload(photo!, owner);
    await phone.outbox.sendDueItems();

    async function listStoredPhotoIds() {
        const { photos } = await readResponse(
            anna.api.GET('/placemarks/{id}', { params: { path: { id: owner.ownerId } } }),
        );
        return photos.map(({ id }) => id);
    }

    async function reconnectPhone() {
        phone.platform.network.setOnline(true);
        await waitForSynchronization(phone);
    }

    const getItems = () => phone.outbox.store.getState().items;
    return { tom, phone, owner, photoId: photo!.id, getItems, listStoredPhotoIds, reconnectPhone };
}

test('a photo added offline shows as pending', async () => {
    const { owner, photoId, getItems } = await queuePhotoOffline();

    expect(applyPendingPhotos(owner.ownerId, [], getItems())).toMatchObject([
        { id: photoId, deliveryState: 'pending' },
    ]);
});

test('a queued photo is uploaded after a restart', async () => {
    const { phone, photoId, listStoredPhotoIds } = await queuePhotoOffline();

    await waitForSynchronization(await restartApp(phone));

    expect(await listStoredPhotoIds()).toEqual([photoId]);
});

test('an uploaded photo moves from the documents directory to the image cache', async () => {
    const { phone, photoId, reconnectPhone } = await queuePhotoOffline();

    await reconnectPhone();

    const { fileIds, imageCacheKeys } = phone.platform.photos.state;
    expect([...fileIds]).toEqual([]);
    expect([...imageCacheKeys]).toEqual([`${photoId}-thumbnail`, `${photoId}-full`]);
});

test('a photo arrives once when the reply to its upload is lost', async () => {
    const { phone, photoId, getItems, listStoredPhotoIds, reconnectPhone } = await queuePhotoOffline();
    jest.spyOn(phone.platform.network, 'sendRequest').mockImplementationOnce(async (request) => {
        await fetch(request);
        throw new Error('The reply was lost');
    });
    await phone.outbox.retryImmediately();
    expect(await listStoredPhotoIds()).toEqual([photoId]);

    await reconnectPhone();

    expect(await listStoredPhotoIds()).toEqual([photoId]);
    expect(getItems()).toEqual([]);
});

test('a photo that is removed before its upload never reaches the server', async () => {
    const { phone, owner, photoId, getItems, listStoredPhotoIds, reconnectPhone } = await queuePhotoOffline();

    await phone.photos.enqueueDeletion(photoId, owner);
    await reconnectPhone();

    expect(await listStoredPhotoIds()).toEqual([]);
    expect(getItems()).toEqual([]);
});

test('an uploaded photo can be deleted', async () => {
    const { phone, owner, photoId, listStoredPhotoIds, reconnectPhone } = await queuePhotoOffline();
    await reconnectPhone();

    await phone.photos.enqueueDeletion(photoId, owner);
    await waitForSynchronization(phone);

    expect(await listStoredPhotoIds()).toEqual([]);
});

test('an upload whose file is gone fails with its reason', async () => {
    const { phone, getItems, reconnectPhone } = await queuePhotoOffline();
    phone.platform.photos.state.fileIds.clear();

    await reconnectPhone();

    expect(getItems()).toMatchObject([{ failureText: 'The photo is no longer on this phone' }]);
});

test('a queued photo survives an expired session and is uploaded after the next sign-in', async () => {
    const { tom, phone, photoId, listStoredPhotoIds, reconnectPhone } = await queuePhotoOffline();
    await phone.session.expireSession();
    phone.platform.network.setOnline(true);

    await phone.session.startSession(tom);
    await reconnectPhone();

    expect(await listStoredPhotoIds()).toEqual([photoId]);
});

test('sign-out removes unsent and downloaded photos from the phone', async () => {
    const { phone } = await queuePhotoOffline();
    const { fileIds, imageCacheKeys } = phone.platform.photos.state;
    imageCacheKeys.add('downloaded-full');

    await phone.session.signOut();

    expect([...fileIds, ...imageCacheKeys]).toEqual([]);
});
