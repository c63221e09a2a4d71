import { readResponse } from '@api/httpClient';
import { createPlacemark } from '@dev/placemarks';
import { applyPendingPhotos } from '@services/photos/pendingPhotos';
import { createTeam } from '@test/support/accounts';
import { reconnectPhone, restartApp, startPhone, waitForSynchronization } from '@test/support/phone';

/** Tom's phone is offline and has queued one photo for a stored placemark. */
async function queuePhotoOffline() {
    const { anna, tom, farm } = await createTeam();
    const owner = { ownerType: 'placemark', ownerId: (await createPlacemark(tom, farm.id)).id } as const;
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

    const getItems = () => phone.outbox.store.getState().items;
    return { tom, phone, owner, photoId: photo!.id, getItems, listStoredPhotoIds };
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
    const { phone, photoId } = await queuePhotoOffline();

    await reconnectPhone(phone);

    const { fileIds, imageCacheKeys } = phone.platform.photos.state;
    expect([...fileIds]).toEqual([]);
    expect([...imageCacheKeys]).toEqual([`${photoId}-thumbnail`, `${photoId}-full`]);
});

test('a photo arrives once when the reply to its upload is lost', async () => {
    const { phone, photoId, getItems, listStoredPhotoIds } = await queuePhotoOffline();
    jest.spyOn(phone.platform.network, 'sendRequest').mockImplementationOnce(async (request) => {
        await fetch(request);
        throw new Error('The reply was lost');
    });
    await phone.outbox.retryImmediately();
    expect(await listStoredPhotoIds()).toEqual([photoId]);

    await reconnectPhone(phone);

    expect(await listStoredPhotoIds()).toEqual([photoId]);
    expect(getItems()).toEqual([]);
});

test('a photo that is removed before its upload never reaches the server', async () => {
    const { phone, owner, photoId, getItems, listStoredPhotoIds } = await queuePhotoOffline();

    await phone.photos.enqueueDeletion(photoId, owner);
    await reconnectPhone(phone);

    expect(await listStoredPhotoIds()).toEqual([]);
    expect(getItems()).toEqual([]);
});

test('an uploaded photo can be deleted', async () => {
    const { phone, owner, photoId, listStoredPhotoIds } = await queuePhotoOffline();
    await reconnectPhone(phone);

    await phone.photos.enqueueDeletion(photoId, owner);
    await waitForSynchronization(phone);

    expect(await listStoredPhotoIds()).toEqual([]);
});

test('an upload whose file is gone fails with its reason', async () => {
    const { phone, getItems } = await queuePhotoOffline();
    phone.platform.photos.state.fileIds.clear();

    await reconnectPhone(phone);

    expect(getItems()).toMatchObject([{ failureText: 'The photo is no longer on this phone' }]);
});

test('a queued photo survives an expired session and is uploaded after the next sign-in', async () => {
    const { tom, phone, photoId, listStoredPhotoIds } = await queuePhotoOffline();
    await phone.session.expireSession();
    phone.platform.network.setOnline(true);

    await phone.session.startSession(tom);
    await reconnectPhone(phone);

    expect(await listStoredPhotoIds()).toEqual([photoId]);
});

test('sign-out removes unsent and downloaded photos from the phone', async () => {
    const { phone } = await queuePhotoOffline();
    const { fileIds, imageCacheKeys } = phone.platform.photos.state;
    imageCacheKeys.add('downloaded-full');

    await phone.session.signOut();

    expect([...fileIds, ...imageCacheKeys]).toEqual([]);
});
