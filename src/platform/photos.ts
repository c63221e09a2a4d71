/** A photo in the app's documents directory. uri can change between launches, so only id is ever stored. */
export interface PhotoFile {
    id: string;
    uri: string;
}

export interface ImportedPhotoFile extends PhotoFile {
    width: number;
    height: number;
}

/** The camera, the gallery, the files of unsent photos and the cache of downloaded ones. */
export interface PhotoSource {
    requestCameraPermission(): Promise<boolean>;
    /** Resolves to the temporary URI of the picture, or to none if the user cancelled. */
    openCamera(): Promise<string[]>;
    /** Resolves to the temporary URIs of the chosen pictures. maxCount must be at least 1; a picker may ignore it. */
    openGallery(maxCount: number): Promise<string[]>;
    /** Resolves, once, to the result of a picker during which Android destroyed the app. */
    takePendingUris(): Promise<string[]>;
    /** Saves the picture as an upright, scaled JPEG without metadata. */
    importFile(sourceUri: string, photoId: string): Promise<ImportedPhotoFile>;
    listFiles(): Promise<PhotoFile[]>;
    /** Resolves to a part for FormData, or to null if the file does not exist. */
    readFile(photoId: string): Promise<Blob | null>;
    deleteFile(photoId: string): Promise<void>;
    /** Copies the file into the image cache, so that an image with cacheKey needs no download. */
    cacheFile(photoId: string, cacheKey: string): Promise<void>;
    clearImageCache(): Promise<void>;
}
