import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import which from 'which';

export interface DevServer {
    url: string;
    stopServer(): Promise<void>;
}

/** Builds a main package of the server, such as "./cmd/headland", and returns the executable's path. */
export function buildGoCommand(packagePath: string): string {
    if (!which.sync('go', { nothrow: true })) throw new Error('Go was not found on PATH: install Go 1.26 or later');
    const outputDirectory = path.resolve('.cache/bin');
    execFileSync('go', ['-C', 'server', 'build', '-o', outputDirectory + path.sep, packagePath], { stdio: 'inherit' });
    return path.join(outputDirectory, path.basename(packagePath));
}

/** Builds and starts server/dev/devserver with flags. If it does not start, rejects with the reason that it printed. */
export async function startDevServer(flags: string[]): Promise<DevServer> {
    const server = spawn(buildGoCommand('./dev/devserver'), flags, { stdio: ['ignore', 'pipe', 'pipe'] });
    const exit = once(server, 'close');
    let startupErrors = '';
    const collectErrors = (chunk: Buffer): string => (startupErrors += chunk);
    server.stderr.on('data', collectErrors);

    const [url] = await Promise.race([once(createInterface(server.stdout), 'line'), exit.then(() => [])]);
    if (!url) throw new Error(startupErrors.trim());
    server.stderr.off('data', collectErrors).pipe(process.stderr);
    return {
        url,
        async stopServer() {
            server.kill();
            await exit;
        },
    };
}

/** Starts a server on a free port with a database of its own, which is dropped when the server stops. */
export function startTemporaryServer(flags: string[] = []): Promise<DevServer> {
    return startDevServer(['-temporary', '-address', '127.0.0.1:0', ...flags]);
}
