import { once } from 'node:events';
import { request } from 'node:http';

import { startDeployment } from '@test/support/deployment';
import { startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

test('SIGTERM lets a request in progress finish', async () => {
    const { anna, server } = await startDeployment();
    const headers = { Authorization: `Bearer ${anna.token}`, Expect: '100-continue' };
    const update = request(`${server.url}/me`, { method: 'PATCH', headers });
    await once(update, 'continue');

    const exit = server.stopProcess('SIGTERM');
    await waitUntil(() => expect(fetch(`${server.url}/healthz`)).rejects.toThrow());
    update.end(JSON.stringify({ displayName: 'Anna Keller' }));

    const [response] = await once(update, 'response');
    expect(response.statusCode).toBe(200);
    expect(await exit).toBe(0);
});

test('a phone reconnects by itself after a restart', async () => {
    const { anna, server, startInstance } = await startDeployment();
    const handleConnect = jest.fn();
    (await startPhone(anna)).lifecycle.connected.addListener(handleConnect);

    await server.stopProcess('SIGTERM');
    await startInstance({ port: server.port });

    await waitUntil(() => expect(handleConnect).toHaveBeenCalled());
});
