import { buildGoCommand, startTemporaryServer } from '../../dev/scripts/devServer';

export default async function startIntegrationServer() {
    process.env.TEST_SERVER_BINARY = buildGoCommand('./cmd/headland');
    globalThis.integrationServer = await startTemporaryServer();
    process.env.TEST_SERVER_URL = globalThis.integrationServer.url;
}
