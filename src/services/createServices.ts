import type { AppPlatform } from '@platform/AppPlatform';

import { type ChatService, createChatService } from './chat/chatService';
import { type CoreServices, createCoreServices } from './core/coreServices';
import { createRuntime, type Runtime } from './core/runtime';
import { createFarmService, type FarmService } from './farm/farmService';
import { createFriendService, type FriendService } from './friends/friendService';
import { createLocationService, type LocationService } from './location/locationService';
import { createMachineService, type MachineService } from './machines/machineService';
import { createMapService, type MapService } from './map/mapService';
import { createNotificationService, type NotificationService } from './notifications/notificationService';
import { createPasskeyService, type PasskeyService } from './passkeys/passkeyService';
import { createPhotoService, type PhotoService } from './photos/photoService';
import { createPlacemarkService, type PlacemarkService } from './placemarks/placemarkService';
import { createRecordingService, type RecordingService } from './recording/recordingService';
import { createTaskService, type TaskService } from './tasks/taskService';
import { createTeamService, type TeamService } from './team/teamService';
import { createTrackService, type TrackService } from './tracks/trackService';

export interface Services extends CoreServices {
    runtime: Runtime;
    chat: ChatService;
    farm: FarmService;
    friends: FriendService;
    location: LocationService;
    machines: MachineService;
    map: MapService;
    notifications: NotificationService;
    passkeys: PasskeyService;
    photos: PhotoService;
    placemarks: PlacemarkService;
    recording: RecordingService;
    tasks: TaskService;
    team: TeamService;
    tracks: TrackService;
}

/** Constructs every service and defines the background tasks. It reads and sends nothing until the runtime starts. */
export function createServices(platform: AppPlatform): Services {
    const core = createCoreServices(platform);
    const runtime = createRuntime(core);
    const team = createTeamService(core);
    const photos = createPhotoService(core);
    const friends = createFriendService({ ...core, photos });
    const tracks = createTrackService(core);
    const notifications = createNotificationService({ ...core, runtime });
    const machines = createMachineService({ ...core, notifications });
    const location = createLocationService({ ...core, runtime, team, notifications });
    const placemarks = createPlacemarkService({ ...core, photos, notifications });
    return {
        ...core,
        runtime,
        friends,
        location,
        machines,
        notifications,
        photos,
        placemarks,
        team,
        tracks,
        chat: createChatService({ ...core, photos, notifications }),
        farm: createFarmService({ ...core, friends }),
        map: createMapService({ ...core, team, location }),
        passkeys: createPasskeyService(core),
        recording: createRecordingService({ ...core, location, machines, tracks, notifications }),
        tasks: createTaskService({ ...core, photos, notifications }),
    };
}
