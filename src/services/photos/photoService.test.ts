import type { Farm } from '@api/schema';
import { DAMAGED_PICTURE_URI } from '@test/fakes/photos';
import { createOfflineCore } from '@test/support/offlineCore';

import { createPhotoService } from './photoService';

const CAMERA_REQUEST = { origin: 'camera', maxCount: 1, pickerKey: 'task/1' } as const;
const GALLERY_REQUEST = { origin: 'gallery', maxCount: 2, pickerKey: 'task/1' } as const;

function createApp(...coreArguments: Parameters<typeof createOfflineCore>) {
    const core = createOfflineCore(...coreArguments);
    return { ...core, photos: createPhotoService(core), source: core.platform.photos };
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
beforeEach(() => jest.useFakeTimers());

test('without camera permission the gallery opens, with an explanation', async () => {
    const app = createApp();
    app.source.state.isCameraAllowed = false;

    await app.photos.pickPhotos(CAMERA_REQUEST);

    expect(app.source.state.openedPickers).toEqual(['gallery']);
    expect(app.getNotices()).toMatchObject([{ title: 'Camera access is off' }]);
});

test('no picker opens when there is no room for a photo', async () => {
    const app = createApp();

    await app.photos.pickPhotos({ ...GALLERY_REQUEST, maxCount: 0 });

    expect(app.source.state.openedPickers).toEqual([]);
});

test('pictures above the limit are dropped with a notice', async () => {
    const app = createApp();
    jest.spyOn(app.source, 'openGallery').mockResolvedValue(['a', 'b', 'c']);

    expect(await app.photos.pickPhotos(GALLERY_REQUEST)).toHaveLength(2);
    expect(app.getNotices()).toMatchObject([{ text: 'There was only room for 2.' }]);
});

test('a damaged picture is reported and the others are kept', async () => {
    const app = createApp();
    jest.spyOn(app.source, 'openGallery').mockResolvedValue([DAMAGED_PICTURE_URI, 'b']);

    expect(await app.photos.pickPhotos(GALLERY_REQUEST)).toHaveLength(1);
    expect(app.getNotices()).toMatchObject([{ title: '1 photo could not be added' }]);
});

test('a launch keeps only the files that a draft holds', async () => {
    const app = createApp();
    const [heldPhoto] = await app.photos.pickPhotos(CAMERA_REQUEST);
    await app.photos.pickPhotos(CAMERA_REQUEST);
    const restartedApp = createApp(app.platform);
    restartedApp.photos.addDraftSource(() => [heldPhoto!.id]);

    await restartedApp.runtime.restoreState();

    expect([...app.source.state.fileIds]).toEqual([heldPhoto!.id]);
    expect(Object.keys(restartedApp.photos.fileStore.getState().urisById)).toEqual([heldPhoto!.id]);
});

test('a picture taken while Android ended the app goes once to the form that asked for it', async () => {
    const app = createApp();
    jest.spyOn(app.source, 'openCamera').mockReturnValue(new Promise(() => {}));
    void app.photos.pickPhotos(CAMERA_REQUEST);
    await jest.advanceTimersByTimeAsync(0);
    app.source.state.pendingUris = ['camera://0'];
    const { photos, runtime, lifecycle } = createApp(app.platform);

    await runtime.restoreState();
    await lifecycle.enteredForeground.emitEvent();

    const photoCounts = ['task/2', 'task/1', 'task/1'].map((key) => photos.takeRecoveredPhotos(key).length);
    expect(photoCounts).toEqual([0, 1, 0]);
});

test('losing the farm clears the image cache', async () => {
    const app = createApp();
    app.source.state.imageCacheKeys.add('downloaded-full');

    await app.lifecycle.membershipEnding.emitEvent({ id: 'farm' } as Farm);

    expect(app.source.state.imageCacheKeys.size).toBe(0);
});
