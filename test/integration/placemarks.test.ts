import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';
import { uploadDemoPhoto } from '@dev/demo/uploadDemoPhoto';
import { createPlacemark } from '@dev/placemarks';
import { getInitialValues } from '@services/placemarks/placemarkForm';
import { createTeam } from '@test/support/accounts';
import { buildPlacemark } from '@test/support/buildPlacemark';
import {
    type Phone,
    reconnectPhone,
    recordNotices,
    restartApp,
    startPhone,
    waitForSynchronization,
} from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

const HOUR_MS = 3_600_000;

function getLocalPlacemark(phone: Phone, id: string) {
    return phone.placemarks.store.getState().placemarksById[id];
}

function fetchPlacemark({ api }: ApiUser, id: string) {
    return readResponse(api.GET('/placemarks/{id}', { params: { path: { id } } }));
}

function renamePlacemark({ api }: ApiUser, id: string, name: string, editedAtMs: number) {
    const body = { name, updatedAt: new Date(editedAtMs).toISOString() };
    return readResponse(api.PATCH('/placemarks/{id}', { params: { path: { id } }, body }));
}

async function enqueuePhotos(phone: Phone, ownerId: string, count: number) {
    phone.platform.photos.state.galleryPhotoCount = count;
    for (const photo of await phone.photos.pickPhotos({ origin: 'gallery', maxCount: count, pickerKey: 'test' })) {
        await phone.photos.enqueueUpload(photo, { ownerType: 'placemark', ownerId });
    }
}

/** Returns Tom's phone, which went offline after it had loaded a placemark that he added two hours ago. */
async function startOfflinePhone() {
    const { anna, tom, farm } = await createTeam();
    const placemark = await createPlacemark(tom, farm.id, {
        updatedAt: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
    });
    const phone = await startPhone(tom);
    phone.platform.network.setOnline(false);
    return { anna, placemark, phone, notices: recordNotices(phone) };
}

test('a placemark added offline is pending after a restart and is then sent with both photos', async () => {
    const { anna, phone } = await startOfflinePhone();
    const id = randomUUID();
    await phone.placemarks.createPlacemark(id, buildPlacemark());
    await enqueuePhotos(phone, id, 2);

    const restartedPhone = await restartApp(phone, { isOnline: false });
    expect(getLocalPlacemark(restartedPhone, id)?.deliveryState).toBe('pending');
    await reconnectPhone(restartedPhone);

    const storedPlacemark = await fetchPlacemark(anna, id);
    expect(storedPlacemark.photos).toHaveLength(2);
    await waitUntil(() => expect(getLocalPlacemark(restartedPhone, id)).toEqual(storedPlacemark));
});

test("an offline edit loses to a teammate's later edit, with a notice", async () => {
    const { anna, placemark, phone, notices } = await startOfflinePhone();
    jest.spyOn(phone.clock, 'getNowMs').mockReturnValueOnce(Date.now() - HOUR_MS);
    await phone.placemarks.editPlacemark(placemark, { ...placemark, name: 'Earlier name' });
    await renamePlacemark(anna, placemark.id, 'Later name', Date.now());

    await reconnectPhone(phone);

    expect(getLocalPlacemark(phone, placemark.id)).toEqual(await fetchPlacemark(anna, placemark.id));
    expect(getLocalPlacemark(phone, placemark.id)?.name).toBe('Later name');
    expect(notices).toMatchObject([
        { title: 'Someone else changed “Later name”', text: 'Their change was later, so your edit was not saved.' },
    ]);
});

test("an offline edit wins over a teammate's earlier edit, with a notice", async () => {
    const { anna, placemark, phone, notices } = await startOfflinePhone();
    await renamePlacemark(anna, placemark.id, 'Earlier name', Date.now() - HOUR_MS);
    await phone.placemarks.editPlacemark(placemark, { ...placemark, name: 'Later name' });

    await reconnectPhone(phone);

    expect((await fetchPlacemark(anna, placemark.id)).name).toBe('Later name');
    expect(notices).toMatchObject([{ text: 'Your edit was later, so it was saved.' }]);
});

test('a conflict that is found in the background is shown as a notification', async () => {
    const { anna, placemark, phone } = await startOfflinePhone();
    await renamePlacemark(anna, placemark.id, 'Earlier name', Date.now() - HOUR_MS);
    await phone.placemarks.editPlacemark(placemark, { ...placemark, name: 'Later name' });
    await phone.platform.device.setForeground(false);

    await reconnectPhone(phone);

    expect(phone.platform.notifier.state.shownNotifications).toMatchObject([
        { title: 'Someone else changed “Later name”' },
    ]);
});

test("a user's own offline edits do not conflict with each other", async () => {
    const { anna, phone, notices } = await startOfflinePhone();
    const id = randomUUID();
    await phone.placemarks.createPlacemark(id, buildPlacemark());
    for (const name of ['Second name', 'Third name']) {
        await phone.placemarks.editPlacemark(getLocalPlacemark(phone, id)!, buildPlacemark({ name }));
    }

    await reconnectPhone(phone);

    expect((await fetchPlacemark(anna, id)).name).toBe('Third name');
    expect(notices).toEqual([]);
});

test("an edit is saved although the phone's clock was set back while offline", async () => {
    const { anna, placemark, phone } = await startOfflinePhone();
    jest.spyOn(phone.clock, 'getNowMs').mockReturnValueOnce(Date.parse(placemark.updatedAt) - HOUR_MS);
    await phone.placemarks.editPlacemark(placemark, { ...placemark, name: 'Gate' });

    await reconnectPhone(phone);

    expect((await fetchPlacemark(anna, placemark.id)).name).toBe('Gate');
});

test('an edit of a placemark that was deleted meanwhile keeps its text among the unsent changes', async () => {
    const { anna, placemark, phone } = await startOfflinePhone();
    await phone.placemarks.editPlacemark(placemark, { ...placemark, note: 'Loose lid' });
    await readResponse(anna.api.DELETE('/placemarks/{id}', { params: { path: { id: placemark.id } } }));

    await reconnectPhone(phone);

    const [item] = phone.outbox.store.getState().items;
    expect(item?.failureText).toBe('This placemark was deleted');
    expect(phone.outbox.describeItem(item!).text).toContain('Loose lid');
});

test('a deletion hides the placemark at once, also offline', async () => {
    const { placemark, phone } = await startOfflinePhone();

    await phone.placemarks.deletePlacemark(placemark);

    expect(getLocalPlacemark(phone, placemark.id)).toBeUndefined();
});

test('a placemark that is added and deleted offline leaves nothing behind', async () => {
    const { anna, phone } = await startOfflinePhone();
    const id = randomUUID();
    await phone.placemarks.createPlacemark(id, buildPlacemark());
    await enqueuePhotos(phone, id, 1);
    await phone.placemarks.deletePlacemark(getLocalPlacemark(phone, id)!);

    await reconnectPhone(phone);

    expect(phone.outbox.store.getState().items).toEqual([]);
    await expect(fetchPlacemark(anna, id)).rejects.toMatchObject({ code: 'not_found' });
});

test('a seventh photo fails with a text that names the limit', async () => {
    const { anna, placemark, phone } = await startOfflinePhone();
    await enqueuePhotos(phone, placemark.id, 6);
    await uploadDemoPhoto(anna, 'gully.jpg', { ownerType: 'placemark', ownerId: placemark.id });

    await reconnectPhone(phone);

    expect(phone.outbox.store.getState().items).toMatchObject([
        { failureText: 'A placemark can have at most 6 photos' },
    ]);
    expect(getLocalPlacemark(phone, placemark.id)?.deliveryState).toBe('failed');
});

test("a teammate's edit arrives without a download of the list", async () => {
    const { anna, placemark, phone } = await startOfflinePhone();
    await reconnectPhone(phone);
    const sendRequest = jest.spyOn(phone.platform.network, 'sendRequest');

    await renamePlacemark(anna, placemark.id, 'Gate', Date.now());

    await waitUntil(() => expect(getLocalPlacemark(phone, placemark.id)?.name).toBe('Gate'));
    expect(sendRequest.mock.calls.filter(([{ url }]) => url.includes('/placemarks'))).toEqual([]);
});

test("a draft's photo can still be uploaded after a restart", async () => {
    const { anna, placemark, phone } = await startOfflinePhone();
    const addedPhotos = await phone.photos.pickPhotos({ origin: 'gallery', maxCount: 1, pickerKey: 'test' });
    phone.placemarks.drafts.setDraft({
        id: placemark.id,
        base: placemark,
        values: { ...getInitialValues(placemark), addedPhotos },
    });
    await phone.cache.flushChanges();

    const restartedPhone = await restartApp(phone);
    const [photo] = restartedPhone.placemarks.drafts.getDraft()!.values.addedPhotos;
    await restartedPhone.photos.enqueueUpload(photo!, { ownerType: 'placemark', ownerId: placemark.id });
    await waitForSynchronization(restartedPhone);

    expect((await fetchPlacemark(anna, placemark.id)).photos).toMatchObject([{ id: photo!.id }]);
});
