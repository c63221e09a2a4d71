export default async function stopIntegrationServer() {
    await globalThis.integrationServer.stopServer();
}
