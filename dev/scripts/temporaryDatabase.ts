import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TemporaryDatabase {
    url: string;
    dropDatabase(): Promise<void>;
}

/** Returns DATABASE_URL, or else the local PostgreSQL as psql reaches it. Unlike psql, pg does not try its socket. */
function getMaintenanceUrl(): string {
    const host = process.env.PGHOST ?? (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost');
    const user = process.env.PGUSER ?? userInfo().username;
    return process.env.DATABASE_URL ?? `postgres:///postgres?${new URLSearchParams({ host, user })}`;
}

/** Runs sql on a new connection and returns its rows. */
export async function queryDatabase<Row extends QueryResultRow>(
    databaseUrl: string,
    sql: string,
    values?: unknown[],
): Promise<Row[]> {
    const client = new Client(databaseUrl);
    await client.connect();
    try {
        return (await client.query<Row>(sql, values)).rows;
    } finally {
        await client.end();
    }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
    const name = `headland_temporary_${randomBytes(8).toString('hex')}`;
    await queryDatabase(getMaintenanceUrl(), `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    return {
        url: Object.assign(new URL(getMaintenanceUrl()), { pathname: name }).href,
        async dropDatabase() {
            await queryDatabase(getMaintenanceUrl(), `DROP DATABASE ${name} WITH (FORCE)`);
        },
    };
}
