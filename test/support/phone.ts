import { NodeWebSocket } from 'engine.io-client';

import type { ApiUser } from '@dev/apiUser';
import { createSwitchableNetwork } from '@dev/switchableNetwork';
import { createServices } from '@services/createServices';

import { createFakePlatform } from '../fakes/platform';
import { createFakeSecretStorage, createFakeStorage } from '../fakes/storage';
import { waitUntil } from './waitUntil';

type PhonePlatform = ReturnType<typeof createPhonePlatform>;

/** The app's real services on a fake device, talking to a real server. */
export type Phone = ReturnType<typeof createPhone>;

const runningPhones = new Set<Phone>();

export function createPhonePlatform(serverUrl: string) {
    return createFakePlatform(createSwitchableNetwork(serverUrl, NodeWebSocket));
}

/** Constructs the services without starting them, as a background start does. */
export function createPhone(platform: PhonePlatform) {
    const phone = { ...createServices(platform), platform };
    runningPhones.add(phone);
    return phone;
}

export async function disposePhones() {
    await Promise.all([...runningPhones].map((phone) => phone.runtime.disposeServices()));
    runningPhones.forEach((phone) => phone.platform.network.setOnline(false));
    runningPhones.clear();
}

/** Waits until the socket is connected, every due item is sent and every collection is fetched. */
export async function waitForSynchronization(phone: Phone) {
    await waitUntil(() => {
        if (!phone.socket.isConnected()) throw new Error('The socket is not connected');
    });
    await phone.outbox.retryImmediately();
    await phone.sync.synchronizeState();
}

export async function reconnectPhone(phone: Phone) {
    phone.platform.network.setOnline(true);
    await waitForSynchronization(phone);
}

/** Returns a synchronized phone that is signed in with the token of apiUser. */
export async function startPhone(apiUser: ApiUser) {
    const phone = createPhone(createPhonePlatform(apiUser.serverUrl));
    await phone.runtime.startServices();
    await phone.session.startSession(apiUser);
    await waitForSynchronization(phone);
    return phone;
}

/**
 * Kills the app and returns a new process on the same device, which is not started. Only what had reached the storage
 * survives.
 */
export async function killApp(phone: Phone, { isOnline = true } = {}) {
    const { storage, secrets, network } = phone.platform;
    const platform = {
        ...phone.platform,
        storage: createFakeStorage(storage.values),
        secrets: createFakeSecretStorage(secrets.values),
        network: createSwitchableNetwork(network.serverUrl, NodeWebSocket),
    };
    platform.network.setOnline(isOnline);
    const disposal = phone.runtime.disposeServices();
    network.setOnline(false);
    await disposal;
    runningPhones.delete(phone);
    return createPhone(platform);
}

/** Kills the app and opens it again. */
export async function restartApp(phone: Phone, options: { isOnline?: boolean } = {}) {
    const restartedPhone = await killApp(phone, options);
    await restartedPhone.runtime.startServices();
    return restartedPhone;
}

/** Returns an array that receives every later notice. */
export function recordNotices({ notices }: Pick<Phone, 'notices'>) {
    const recordedNotices: Parameters<typeof notices.showNotice>[0][] = [];
    notices.addListener((notice) => void recordedNotices.push(notice));
    return recordedNotices;
}
