import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { postPhoto } from '@api/postPhoto';
import type { Photo } from '@api/schema';
import type { PhotoOwner } from '@services/photos/photo';

import type { ApiUser } from '../apiUser';

export function readDemoPhoto(fileName: string): Blob {
    return new Blob([readFileSync(path.join(__dirname, 'assets', fileName))], { type: 'image/jpeg' });
}

/** Uploads a file of the assets directory, such as "gully.jpg". */
export function uploadDemoPhoto(
    { api }: ApiUser,
    fileName: string,
    { id = randomUUID(), ownerType, ownerId }: PhotoOwner & { id?: string },
): Promise<Photo> {
    return postPhoto(api, { id, ownerType, ownerId }, readDemoPhoto(fileName));
}
