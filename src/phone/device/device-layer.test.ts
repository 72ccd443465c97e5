import { describe, expect, test } from 'vitest';
import { createTestLibraries } from '../../../test/stand-ins/phone-libraries';
import { MAX_WEB_LAYER_FPS } from '../../stream/web-layer-playback';
import { createDeviceLayer } from './device-layer';

const CONFIG = { videoCodec: 'h264', videoBitrateKbps: 6000 };

function createFixture(platform = 'android') {
  const libraries = createTestLibraries(platform);
  const { AndroidMedia: media, Core: core, Phone: phone } = libraries.nitro.objects;
  return { media, core, phone, device: createDeviceLayer(libraries, core) };
}

describe('after the phone refuses an encoder setup', () => {
  function startEncoders() {
    const fixture = createFixture();
    fixture.phone.startEncoders.mockRejectedValueOnce(new Error('first refusal'));
    return { ...fixture, start: fixture.device.startEncoders(CONFIG) };
  }

  test('the next one is tried', async () => {
    const { phone, start } = startEncoders();
    await start;
    expect(phone.startEncoders.mock.calls.map(([, setup]) => setup.hasRealtimePriority)).toEqual([
      true,
      undefined,
    ]);
  });

  test('the next one has the latest bitrate', async () => {
    const { device, phone, start } = startEncoders();
    device.setVideoBitrate(900);
    await start;
    expect(phone.startEncoders.mock.lastCall[0].videoBitrateKbps).toBe(900);
  });

  test('no other is tried after a stop', async () => {
    const { device, phone, start } = startEncoders();
    device.stopEncoders();
    await start;
    expect(phone.startEncoders).toHaveBeenCalledOnce();
  });

  test('the last refusal rejects the start', async () => {
    const { phone, start } = startEncoders();
    phone.startEncoders.mockRejectedValue(new Error('last refusal'));
    await expect(start).rejects.toThrow('last refusal');
  });
});

test('Android gets its audio timing at launch', () => {
  expect(createFixture().media.setAudioTiming).toHaveBeenCalledOnce();
});

test('a still frame leaves out the layers that are hidden when frozen', () => {
  const { device, phone } = createFixture('ios');
  device.setScene({ layers: [{ sourceId: 'back' }, { sourceId: 'chat', isHiddenWhenFrozen: true }] });
  expect(phone.setScene.mock.lastCall[2]).toEqual([{ sourceId: 'back' }]);
});

test('a repeated scene keeps the still frame', () => {
  const { device, phone } = createFixture('ios');
  device.setScene({ layers: [{ sourceId: 'back' }] });
  device.setScene({ layers: [{ sourceId: 'back' }] });
  expect(phone.setScene.mock.lastCall[3].replacesFrame).toBe(false);
});

test.each([
  ['android', 0, 0],
  ['android', 5, 5],
  ['android', MAX_WEB_LAYER_FPS, 30],
  ['ios', MAX_WEB_LAYER_FPS, MAX_WEB_LAYER_FPS],
])('on %s, a web layer rate of %i is applied as %i', (platform, fps, expectedFps) => {
  const { device, phone } = createFixture(platform);
  device.setWebLayerRate('chat', fps);
  expect(phone.setWebLayerRate).toHaveBeenCalledWith('chat', expectedFps);
});

test('muting is stamped with the capture clock', () => {
  const { core, device, phone } = createFixture();
  phone.getCaptureClockMs.mockReturnValue(1234);
  device.setMuted(true);
  expect(core.setMuted).toHaveBeenCalledWith(true, 1234);
});
