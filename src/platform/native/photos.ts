import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import {
    getPendingResultAsync,
    type ImagePickerResult,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { JPEG_QUALITY, limitPhotoDimensions } from '@util/photoFormat';

import type { PhotoSource } from '../photos';

const FILE_EXTENSION = '.jpg';

/** The system may empty the cache directory, where the picker and the manipulator write. */
function openPhotoDirectory(): Directory {
    const directory = new Directory(Paths.document, 'photos');
    directory.create({ idempotent: true });
    return directory;
}

function getPhotoFile(photoId: string): File {
    return new File(openPhotoDirectory(), photoId + FILE_EXTENSION);
}

function getPickedUris({ assets }: ImagePickerResult): string[] {
    return (assets ?? []).map(({ uri }) => uri);
}

/** Encodes every picture again, also a small one, because that drops its EXIF and GPS tags. */
async function convertToJpeg(sourceUri: string): Promise<ImageResult> {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
        // Only a rendered image has reliable, upright dimensions.
        let image = await context.renderAsync();
        nativeObjects.push(image);
        const { width, height } = limitPhotoDimensions(image);
        if (width < image.width || height < image.height) {
            image = await context.resize(width >= height ? { width } : { height }).renderAsync();
            nativeObjects.push(image);
        }
        return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
}

export function createNativePhotoSource(): PhotoSource {
    return {
        requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
        openCamera: async () => getPickedUris(await launchCameraAsync({ mediaTypes: ['images'] })),
        async openGallery(maxCount) {
            const result = await launchImageLibraryAsync({
                mediaTypes: ['images'],
                allowsMultipleSelection: maxCount > 1,
                selectionLimit: maxCount,
                orderedSelection: true,
            });
            return getPickedUris(result);
        },
        async takePendingUris() {
            const result = await getPendingResultAsync();
            return result && 'assets' in result ? getPickedUris(result) : [];
        },
        async importFile(sourceUri, photoId) {
            const { uri: temporaryUri, width, height } = await convertToJpeg(sourceUri);
            const file = getPhotoFile(photoId);
            await new File(temporaryUri).move(file);
            return { id: photoId, uri: file.uri, width, height };
        },
        async listFiles() {
            const files = openPhotoDirectory().list();
            return files.map(({ name, uri }) => ({ id: name.replace(FILE_EXTENSION, ''), uri }));
        },
        async readFile(photoId) {
            const file = getPhotoFile(photoId);
            return file.exists ? file : null;
        },
        async deleteFile(photoId) {
            const file = getPhotoFile(photoId);
            if (file.exists) file.delete();
        },
        cacheFile: async (photoId, cacheKey) => Image.writeToCacheAsync(getPhotoFile(photoId).uri, cacheKey),
        async clearImageCache() {
            await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
        },
    };
}
