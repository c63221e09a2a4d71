/** `npm run dev`: starts the server, fills the demo farm, keeps its teammates moving and serves the app. */
import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort from 'get-port';
import { lanNetwork } from 'lan-network';

import { openDemoFarm } from '../demo/demoFarm';
import { SIMULATION_STEP_MS, startTeamSimulation } from '../demo/teamSimulation';
import { startDevServer } from './devServer';

const { phone: isForPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
const shutdown = new AbortController();

function startMetro(serverUrl: string, port: number): ChildProcess {
    const projectArguments = isForPhone ? ['dev/phone', '--dev-client'] : ['dev/preview', '--web', '--localhost'];
    const metro = spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'start', ...projectArguments, '--port', `${port}`],
        {
            env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            // On a terminal, Expo prints a QR code, which is of no use for the browser preview.
            stdio: ['inherit', isForPhone ? 'inherit' : 'pipe', 'inherit'],
        },
    );
    metro.stdout?.pipe(process.stdout);
    return metro;
}

async function simulateTeam(serverUrl: string): Promise<void> {
    const simulation = await startTeamSimulation(await openDemoFarm(serverUrl));
    for (;;) {
        await sleep(SIMULATION_STEP_MS, undefined, { signal: shutdown.signal });
        await simulation.advanceStep();
    }
}

async function runDevelopment(): Promise<void> {
    const serverHost = isForPhone ? (await lanNetwork({ noDhcp: true })).address : 'localhost';
    const serverPort = await getPort({ port: 8080 });
    const metroPort = await getPort({ port: 8081 });
    const server = await startDevServer([
        `-address=${isForPhone ? '' : '127.0.0.1'}:${serverPort}`,
        `-preview-host=localhost:${metroPort}`,
    ]);
    simulateTeam(server.url).catch((error: Error) => {
        // A developer may have removed a simulated teammate. The app stays usable.
        if (!shutdown.signal.aborted) console.warn(`The demo teammates stopped moving: ${error.message}`);
    });

    const metro = startMetro(`http://${serverHost}:${serverPort}`, metroPort);
    console.log(`\nServer: http://${serverHost}:${serverPort}`);
    console.log(
        isForPhone ? 'App:    scan the QR code with a development build\n' : `App:    http://localhost:${metroPort}\n`,
    );
    process.on('SIGINT', () => metro.kill());
    process.on('SIGTERM', () => metro.kill());
    metro.on('exit', (exitCode) => {
        process.exitCode = metro.killed ? 0 : (exitCode ?? 0);
        shutdown.abort();
        void server.stopServer();
    });
}

runDevelopment().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
