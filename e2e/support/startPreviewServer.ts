import { startTemporaryServer } from '@dev/scripts/devServer';

export default async function startPreviewServer() {
    const server = await startTemporaryServer(['-preview', 'dev/preview/dist']);
    process.env.TEST_SERVER_URL = server.url;
    return server.stopServer;
}
