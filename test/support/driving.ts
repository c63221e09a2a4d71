import type { ApiUser } from '@dev/apiUser';
import { createRouteReadings, moveNorth } from '@dev/simulatedRoute';
import { getLastActivityMs } from '@services/recording/recording';
import { decodeChunks } from '@services/tracks/chunks';
import { getDistanceM } from '@util/geo';

import { createTeamWithTractor } from './machines';
import { type Phone, startPhone } from './phone';
import { waitUntil } from './waitUntil';

const ORIGIN = { lat: 52, lng: 10 };
const SPEED_MPS = 10;

export function getRecording(phone: Phone) {
    return phone.recording.store.getState().recording;
}

export async function startSharingPhone(driver: ApiUser) {
    const phone = await startPhone(driver);
    await phone.location.enableSharing();
    return phone;
}

/** Creates a team in which Tom's phone is recording on "Tractor 1". */
export async function startDriving({ isOnline = true } = {}) {
    const team = await createTeamWithTractor();
    const phone = await startSharingPhone(team.tom);
    phone.platform.network.setOnline(isOnline);
    await phone.recording.startRecording(team.tractor.id);
    await waitUntil(() => expect(phone.platform.location.store.getState().trackingMode).toBe('recording'));
    return { ...team, phone, sessionId: getRecording(phone)!.session.id };
}

/** Continues the recorded track with one point every second and 10 m. */
export async function driveNorth(phone: Phone, distanceM: number) {
    const recording = getRecording(phone)!;
    const start = recording.filter.lastPoint ?? ORIGIN;
    const startMs = getLastActivityMs(recording) - recording.clockOffsetMs;
    const route = [start, moveNorth(start, distanceM)];
    await phone.platform.location.emitReadings(createRouteReadings(route, { speedMps: SPEED_MPS, startMs }));
}

/** Returns how far north the phone's copy of a line reaches, to the nearest 10 m. */
export function getLineExtentM(phone: Phone, sessionId: string) {
    const end = decodeChunks(phone.tracks.lines.getLine(sessionId).chunks).at(-1) ?? ORIGIN;
    return Math.round(getDistanceM(ORIGIN, end) / 10) * 10;
}
