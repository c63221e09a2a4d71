import { startTemporaryServer } from '../../dev/scripts/devServer';

export default async function startIntegrationServer() {
    globalThis.integrationServer = await startTemporaryServer();
    process.env.TEST_SERVER_URL = globalThis.integrationServer.url;
}
