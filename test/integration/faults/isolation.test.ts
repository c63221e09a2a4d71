import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';

import { WebSocket } from 'ws';

import { readResponse } from '@api/httpClient';
import { createApi } from '@dev/apiUser';
import { uploadDemoPhoto } from '@dev/demo/uploadDemoPhoto';
import { createPlacemark } from '@dev/placemarks';
import { createRange } from '@test/support/chat';
import { startDeployment, switchInstance } from '@test/support/deployment';
import { startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

const MEBIBYTE = 1 << 20;

test('with SMTP down, a code request names the cause and signed-in users carry on', async () => {
    const { anna, server, smtpServer } = await startDeployment();
    await smtpServer.stopServer();

    const { error } = await createApi(server.url, null).POST('/auth/code/request', {
        body: { email: anna.user.email },
    });

    expect(error).toEqual({ code: 'unavailable', message: expect.stringContaining('SMTP') });
    expect((await anna.api.GET('/me')).response.status).toBe(200);
});

test('when the photo disk takes no more bytes, an upload names the cause and leaves no file', async () => {
    const { anna, farm, startInstance, photoDirectory } = await startDeployment();
    // A file size limit makes a write fail partway, as a full disk does, and needs no privileges.
    const limitedAnna = switchInstance(anna, await startInstance({ launcher: ['sh', '-c', 'ulimit -f 8; exec "$0"'] }));
    const placemark = await createPlacemark(limitedAnna, farm.id);

    const upload = uploadDemoPhoto(limitedAnna, 'gully.jpg', { ownerType: 'placemark', ownerId: placemark.id });

    await expect(upload).rejects.toThrow('unavailable: photo storage');
    expect(readdirSync(photoDirectory)).toEqual([]);
});

test('a flood from one user is limited, and another user is served meanwhile', async () => {
    const { anna, tom } = await startDeployment();
    const errorCodes = new Set();

    await waitUntil(async () => {
        const flood = Promise.all(createRange(1, 100).map(() => tom.api.GET('/me')));
        errorCodes.add(`anna: ${(await anna.api.GET('/me')).error?.code}`);
        (await flood).forEach(({ error }) => errorCodes.add(`tom: ${error?.code}`));
        expect(errorCodes).toContain('tom: rate_limited');
    });

    expect([...errorCodes].sort()).toEqual(['anna: undefined', 'tom: rate_limited', 'tom: undefined']);
});

test('a client that never reads is disconnected, and its teammate receives every event', async () => {
    const { anna, tom, maria, farm, server } = await startDeployment();
    const stalledSocket = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`).on('error', () => {});
    await once(stalledSocket, 'message');
    stalledSocket.send(`40${JSON.stringify({ token: tom.token })}`);
    await once(stalledSocket, 'message');
    stalledSocket.pause();
    const receivePlacemark = jest.fn();
    (await startPhone(maria)).socket.addEventListener('placemark:changed', receivePlacemark);
    // JSON escapes each of these characters to six bytes, which fills the kernel's buffers with fewer events.
    const note = '<'.repeat(2000);
    let eventCount = 0;

    await waitUntil(async () => {
        const results = await Promise.allSettled(
            createRange(1, 30).map((number) => createPlacemark([anna, tom, maria][number % 3], farm.id, { note })),
        );
        eventCount += results.filter(({ status }) => status === 'fulfilled').length;
        expect(server.getLog()).toContain('client does not read');
    }, 40_000);

    await waitUntil(() => expect(receivePlacemark).toHaveBeenCalledTimes(eventCount));
    stalledSocket.terminate();
});

test.each([
    ['/farms', 'application/json', ''],
    ['/photos', 'multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n'],
    ['/photos', 'multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n'],
])('the server stops reading an oversized body at %s (%s %j)', async (path, contentType, prefix) => {
    const { anna, server } = await startDeployment();
    const maxSentMebibytes = 100;
    const headers = { Authorization: `Bearer ${anna.token}`, 'Content-Type': contentType };
    const upload = request(server.url + path, { method: 'POST', headers }).on('error', () => {});
    const refusal = Promise.race([once(upload, 'response'), once(upload, 'close')]).then(
        () => true,
        () => true,
    );
    const writeMebibyte = () => new Promise((resolve) => upload.write(Buffer.alloc(MEBIBYTE, ' '), resolve));
    let sentMebibytes = 0;

    upload.write(prefix);
    while (sentMebibytes < maxSentMebibytes && !(await Promise.race([refusal, writeMebibyte()]))) sentMebibytes += 1;
    upload.destroy();

    expect(sentMebibytes).toBeLessThan(maxSentMebibytes);
    await readResponse(anna.api.GET('/me'));
});
