import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackChunk } from '@api/schema';
import type { KeyValueStorage } from '@platform/storage';

import { CHUNK_SIZE } from '../tracks/chunks';
import type { RecordedPoint, Recording } from './recording';

/** Holds the recording in memory and in storage. With a key per point and chunk, a write holds only changes. */
export interface RecordingRepository {
    store: StoreApi<{ recording: Recording | null }>;
    getRecording(): Recording | null;
    restoreRecording(): Promise<void>;
    /** Stores the recording, and only then shows it. Rejects if the storage does. */
    saveRecording(recording: Recording): Promise<void>;
    removeRecording(): Promise<void>;
}

interface StoredHeader extends Omit<Recording, 'openPoints' | 'closedChunks'> {
    openPointCount: number;
    closedChunkCount: number;
}

const KEY_PREFIX = 'recording/';
const HEADER_KEY = `${KEY_PREFIX}header`;

// The points of each chunk overwrite those of the previous one.
const getPointKey = (seq: number): string => `${KEY_PREFIX}points/${seq % CHUNK_SIZE}`;
const getChunkKey = (index: number): string => `${KEY_PREFIX}chunks/${index}`;
const createEntry = (key: string, value: object): [string, string] => [key, JSON.stringify(value)];

export function createRecordingRepository(storage: KeyValueStorage): RecordingRepository {
    const store = createStore<{ recording: Recording | null }>(() => ({ recording: null }));
    const getRecording = (): Recording | null => store.getState().recording;

    return {
        store,
        getRecording,
        async restoreRecording() {
            const entries = await storage.readEntries(KEY_PREFIX);
            const values = new Map(entries.map(([key, value]) => [key, JSON.parse(value) as unknown]));
            if (!values.has(HEADER_KEY)) return;
            const readValues = <Value>(length: number, getKey: (index: number) => string): Value[] =>
                Array.from({ length }, (_, index) => values.get(getKey(index)) as Value);
            const { openPointCount, closedChunkCount, ...header } = values.get(HEADER_KEY) as StoredHeader;
            const openPoints = readValues<RecordedPoint>(openPointCount, getPointKey);
            const closedChunks = readValues<TrackChunk>(closedChunkCount, getChunkKey);
            store.setState({ recording: { ...header, openPoints, closedChunks } });
        },
        async saveRecording(recording) {
            const { openPoints, closedChunks, ...header } = recording;
            const stored = getRecording();
            const newPoints = openPoints.filter((point) => point.seq >= (stored?.pointCount ?? 0));
            const newChunks = closedChunks.slice(stored?.closedChunks.length ?? 0);
            const counts = { openPointCount: openPoints.length, closedChunkCount: closedChunks.length };
            await storage.writeEntries([
                ...newPoints.map((point) => createEntry(getPointKey(point.seq), point)),
                ...newChunks.map((chunk) => createEntry(getChunkKey(chunk.index), chunk)),
                createEntry(HEADER_KEY, { ...header, ...counts } satisfies StoredHeader),
            ]);
            store.setState({ recording });
        },
        async removeRecording() {
            await storage.removeEntries([HEADER_KEY]);
            store.setState({ recording: null });
            await storage.removeEntries((await storage.readEntries(KEY_PREFIX)).map(([key]) => key));
        },
    };
}
