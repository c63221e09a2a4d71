import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackChunk, TrackLineUpdate } from '@api/schema';
import type { KeyValueStorage } from '@platform/storage';

import { mergeChunks } from './chunks';

export type TrackLine = Pick<TrackLineUpdate, 'revision' | 'chunks'>;

/** Holds the lines of sessions in memory and in storage. Each chunk has its own key, so a write holds only changes. */
export interface LineRepository {
    /** Lines by session id. */
    store: StoreApi<Record<string, TrackLine>>;
    getLine(sessionId: string): TrackLine;
    /** Reads the stored lines once. A background start never calls this, unless it changes a line. */
    restoreLines(): Promise<void>;
    /** Ignores an update that is outdated, or that starts after the line's revision because an event was missed. */
    applyUpdate(sessionId: string, update: TrackLineUpdate): Promise<void>;
    /** Stores chunks that were recorded on this phone, until the server's versions replace them. */
    putChunks(sessionId: string, chunks: TrackChunk[]): Promise<void>;
    removeLines(isMatch: (sessionId: string) => boolean): Promise<void>;
}

export const EMPTY_LINE: TrackLine = { revision: 0, chunks: [] };

const KEY_PREFIX = 'trackLines/';
const REVISION_KEY = 'revision';

function createEntries(sessionId: string, { revision, chunks }: TrackLine): [string, string][] {
    const prefix = `${KEY_PREFIX}${sessionId}/`;
    return [
        ...chunks.map(({ index, polyline }): [string, string] => [prefix + index, JSON.stringify(polyline)]),
        [prefix + REVISION_KEY, JSON.stringify(revision)],
    ];
}

function parseEntries(entries: [string, string][]): Record<string, TrackLine> {
    const lines: Record<string, TrackLine> = {};
    for (const [key, value] of entries) {
        const [sessionId = '', name] = key.slice(KEY_PREFIX.length).split('/');
        const line = (lines[sessionId] ??= { revision: 0, chunks: [] });
        if (name === REVISION_KEY) line.revision = JSON.parse(value);
        else line.chunks.push({ index: Number(name), polyline: JSON.parse(value) });
    }
    Object.values(lines).forEach((line) => line.chunks.sort((left, right) => left.index - right.index));
    return lines;
}

export function createLineRepository(storage: KeyValueStorage): LineRepository {
    const store = createStore<Record<string, TrackLine>>(() => ({}));
    const mutex = new Mutex();
    let isRestored = false;

    const getLine = (sessionId: string): TrackLine => store.getState()[sessionId] ?? EMPTY_LINE;

    /** A storage failure is only logged, because every line can be fetched again. */
    function lockLines(operation?: () => Promise<void>): Promise<void> {
        const logFailure = (error: unknown): void => console.warn('Track line storage failed', error);
        return mutex.runExclusive(async () => {
            if (!isRestored) await storage.readEntries(KEY_PREFIX).then(parseEntries).then(store.setState, logFailure);
            isRestored = true;
            await operation?.().catch(logFailure);
        });
    }

    function storeChange(sessionId: string, change: TrackLine): Promise<void> {
        const chunks = mergeChunks(getLine(sessionId).chunks, change.chunks);
        store.setState({ [sessionId]: { revision: change.revision, chunks } });
        return storage.writeEntries(createEntries(sessionId, change));
    }

    return {
        store,
        getLine,
        restoreLines: () => lockLines(),
        applyUpdate: (sessionId, update) =>
            lockLines(async () => {
                const { revision } = getLine(sessionId);
                if (update.sinceRevision <= revision && revision < update.revision)
                    await storeChange(sessionId, update);
            }),
        putChunks: (sessionId, chunks) =>
            lockLines(() => storeChange(sessionId, { revision: getLine(sessionId).revision, chunks })),
        removeLines: (isMatch) =>
            lockLines(async () => {
                const lines = Object.entries(store.getState());
                const removedLines = lines.filter(([sessionId]) => isMatch(sessionId));
                if (removedLines.length === 0) return;
                store.setState(Object.fromEntries(lines.filter((line) => !removedLines.includes(line))), true);
                const entries = removedLines.flatMap(([sessionId, line]) => createEntries(sessionId, line));
                await storage.removeEntries(entries.map(([key]) => key));
            }),
    };
}
