import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createNativePhotoSource } from './photos';

jest.mock('expo-image', () => ({
    Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn(), writeToCacheAsync: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
    getPendingResultAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));

const source = createNativePhotoSource();
const PICKED_RESULT = { canceled: false as const, assets: [{ uri: 'file:///cache/picked.heic', width: 0, height: 0 }] };

/** Makes the manipulator load an upright picture of the given size. */
function mockPicture(width: number, height: number) {
    const saveAsync = jest.fn(async () => {
        const file = new File(Paths.cache, 'manipulated.jpg');
        file.write('JPEG');
        return { uri: file.uri, width, height };
    });
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    return { context, image };
}

afterEach(() => source.deleteFile('photo'));

test.each([
    ['landscape', 4032, 3024, [[{ width: 2048 }]]],
    ['portrait', 3024, 4032, [[{ height: 2048 }]]],
    ['small', 800, 600, []],
])('a %s picture is resized by its long edge, only above 2048 px', async (_, width, height, expectedCalls) => {
    const { context } = mockPicture(width, height);

    await source.importFile('picked', 'photo');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a small picture is also encoded as JPEG at quality 0.8', async () => {
    const { image } = mockPicture(800, 600);

    await source.importFile('picked', 'photo');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('an imported photo is in the documents directory', async () => {
    mockPicture(800, 600);

    await source.importFile('picked', 'photo');

    expect(await source.listFiles()).toEqual([{ id: 'photo', uri: new File(Paths.document, 'photos/photo.jpg').uri }]);
});

test('a deleted photo reads as null', async () => {
    mockPicture(800, 600);
    await source.importFile('picked', 'photo');

    await source.deleteFile('photo');

    expect(await source.readFile('photo')).toBeNull();
});

test('native memory is released when saving fails', async () => {
    const { context, image } = mockPicture(800, 600);
    image.saveAsync.mockRejectedValue(new Error('disk full'));

    await expect(source.importFile('picked', 'photo')).rejects.toThrow('disk full');

    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
});

test('the gallery is limited to maxCount pictures', async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);

    await source.openGallery(4);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 4 }),
    );
});

test('a cancelled camera gives no picture', async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await source.openCamera()).toEqual([]);
});

test.each([
    ['a picture', PICKED_RESULT, ['file:///cache/picked.heic']],
    ['an error', { code: 'ERR_IMAGE', message: 'failed' }, []],
    ['nothing', null, []],
])("Android's pending result is read when it holds %s", async (_, result, expectedUris) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await source.takePendingUris()).toEqual(expectedUris);
});

test('clearing the image cache covers memory and disk', async () => {
    await source.clearImageCache();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
});
