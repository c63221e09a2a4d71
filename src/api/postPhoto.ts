import { type HttpClient, readResponse } from './httpClient';
import type { Photo, PhotoUpload } from './schema';

/** Uploads file as a multipart form. Rejects with ApiError or ConnectionError. */
export function postPhoto(api: HttpClient, fields: Omit<PhotoUpload, 'file'>, file: Blob): Promise<Photo> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', file, 'photo.jpg');
    // The generated type of a binary part is string, so bodySerializer supplies the real body.
    return readResponse(api.POST('/photos', { body: { ...fields, file: '' }, bodySerializer: () => form }));
}
