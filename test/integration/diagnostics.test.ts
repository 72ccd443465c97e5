import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { describe, expect } from 'vitest';
import { CLIP_DURATION_US, encodeClip, playClip, pushClipLoop } from './support/clip';
import { test } from './support/fixtures';
import { NETWORKS } from './support/test-core';

describe.concurrent('diagnostics', () => {
  test('the meter reports both tracks once', async ({ core }) => {
    const clip = await encodeClip('h264');
    core.startMedia();
    core.send({ type: 'startOutput', outputId: 3, kind: 'meter', durationMs: 1000 });
    // At once, so that the meter has frames although a busy machine delays this process.
    pushClipLoop(core, clip, 0);
    await playClip(core, clip, { startTimeUs: CLIP_DURATION_US, loopCount: 1 });

    const { audio, video, elapsedMs } = await core.waitForEvent('mediaMeasured');
    expect(core.getEvents('mediaMeasured')).toHaveLength(1);
    expect(elapsedMs).toBeGreaterThanOrEqual(1000);
    expect(video.timestampSpanMs / (video.frameCount - 1)).toBeCloseTo(1000 / 30, 0);
    expect(audio.timestampSpanMs / (audio.frameCount - 1)).toBeCloseTo(1024 / 48, 0);
    expect(video.byteCount).toBeGreaterThan(0);
  });

  test('the socket check reports each network and sends nothing', async ({ core, onTestFinished }) => {
    const server = createSocket('udp4');
    onTestFinished(() => void server.close());
    await once(server.bind(0, '127.0.0.1'), 'listening');
    const { port } = server.address();
    const firstDatagram = once(server, 'message');
    const unusableNetwork = { ...NETWORKS[1], localAddress: 'invalid' };
    core.send({ type: 'setNetworks', networks: [NETWORKS[0], unusableNetwork] });
    core.send({ type: 'startSocketCheck', host: '127.0.0.1', port });
    await core.waitForEvent('socketChecked', 1);

    const results = core.getEvents('socketChecked').map(({ networkId, isOpen }) => [networkId, isOpen]);
    expect(Object.fromEntries(results)).toEqual({ en0: true, pdp_ip0: false });
    server.send('end', port, '127.0.0.1');
    expect(String((await firstDatagram)[0])).toBe('end');
  });
});
