import type { Task } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { LocalPhoto } from '../photos/photo';
import type { PhotoService } from '../photos/photoService';
import type { CachedCollection } from '../sync/cachedCollection';
import { registerDueReminders } from './dueReminders';
import { createLocalTaskStore, type LocalTaskStore } from './localTaskStore';
import { createTaskActions, type TaskActions } from './taskActions';
import { createTaskArchive, type TaskArchive } from './taskArchive';
import { createTaskCollection } from './taskCollection';
import { defineTaskCommand } from './taskCommand';
import { createTaskTimelines, type TaskTimelines } from './taskTimelines';
import { buildPhotoEntry } from './timelineEntries';

export interface TaskService extends TaskActions {
    /** The tasks of collection and archive, with the user's unsent changes applied. */
    store: LocalTaskStore;
    collection: CachedCollection<Task>;
    archive: TaskArchive;
    timelines: TaskTimelines;
    addPhotos(taskId: string, photos: LocalPhoto[]): Promise<void>;
}

interface Dependencies extends CoreServices {
    notifications: NotificationService;
    photos: PhotoService;
}

export function createTaskService(dependencies: Dependencies): TaskService {
    const { outbox, photos, profile, socket } = dependencies;
    // Each of these adds a fetcher that relies on the result of the previous one.
    const collection = createTaskCollection(dependencies);
    const archive = createTaskArchive(dependencies);
    const timelines = createTaskTimelines(dependencies, collection, archive);
    const store = createLocalTaskStore(outbox, collection, archive);
    registerDueReminders(dependencies, store);

    socket.addEventListener('task:changed', (task) => {
        collection.putRecord(task);
        return timelines.refreshOutdatedTimelines();
    });
    photos.addChangeListener(({ ownerType, ownerId, photo }) => {
        if (ownerType !== 'task' || !photo) return;
        timelines.addSentEntries(ownerId, [buildPhotoEntry(photo.id, photo.createdAt, profile.getUserId() ?? '')]);
    });

    return {
        ...createTaskActions(dependencies, defineTaskCommand(dependencies, collection, timelines)),
        store,
        collection,
        archive,
        timelines,
        async addPhotos(taskId, localPhotos) {
            for (const photo of localPhotos) await photos.enqueueUpload(photo, { ownerType: 'task', ownerId: taskId });
        },
    };
}
