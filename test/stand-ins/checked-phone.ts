import { vi } from 'vitest';
import { launchTestApp } from './app';
import { createTestCore } from './core';
import { createTestDevice, DUAL_CAMERA_PHONE } from './device';

export const WIFI = { id: 'wlan0', type: 'wifi', isDefault: true } as const;
export const CELLULAR = { id: 'rmnet0', type: 'cellular', isDefault: false } as const;

/** The app on a phone that answers every step of the phone check. A test breaks a part through `hardware`. */
export async function launchCheckedPhone(options: Parameters<typeof launchTestApp>[0] = {}) {
  const hardware = {
    cameraFps: 30,
    peakDbfs: -20 as number | undefined,
    blockedNetworkIds: [] as string[],
    cutLinkIds: [] as string[],
    ratesKbpsByLinkId: {},
    webLayerStatus: 'loaded',
    getEncodedKbps: (targetKbps: number) => targetKbps,
    /** Overrides of each track's measurement. */
    video: {},
    audio: {},
  };
  const core = createTestCore();
  const testDevice = createTestDevice(options.capabilities ?? DUAL_CAMERA_PHONE);
  const { device, deviceState } = testDevice;
  const frameCounts = { front: 0, back: 0 };
  let targetKbps = 0;

  function emitMeasurement(outputId: number, elapsedMs: number) {
    const byteCount = (hardware.getEncodedKbps(targetKbps) * elapsedMs) / 8;
    core.emitEvent({
      type: 'mediaMeasured',
      outputId,
      elapsedMs,
      video: { frameCount: 60, byteCount, timestampSpanMs: elapsedMs - 33, ...hardware.video },
      audio: { frameCount: 94, byteCount: 32_000, timestampSpanMs: elapsedMs - 21, ...hardware.audio },
    });
  }

  function answerThoroughTest() {
    for (const { id: linkId, type: linkType, isAvailable } of app.runtime.links.getState()) {
      if (!isAvailable) continue;
      const isCut = hardware.cutLinkIds.includes(linkId);
      core.emitEvent({ type: 'connectionTestStep', linkId, linkType, result: isCut ? 'failed' : 'passed' });
      const rateKbps = hardware.ratesKbpsByLinkId[linkId] ?? 100_000;
      if (!isCut) core.emitEvent({ type: 'connectionTestRate', linkId, rateKbps });
    }
    core.emitEvent({ type: 'connectionTestFinished' });
  }

  function answerCommand(command) {
    if (command.isThorough) setTimeout(answerThoroughTest, 5000);
    if (command.kind === 'meter')
      setTimeout(() => emitMeasurement(command.outputId, command.durationMs), command.durationMs);
    if (command.type !== 'startSocketCheck') return;
    for (const { id } of app.runtime.environment.getState().networks)
      core.emitEvent({
        type: 'socketChecked',
        networkId: id,
        isOpen: !hardware.blockedNetworkIds.includes(id),
      });
  }

  function captureTenthOfSecond() {
    if (hardware.peakDbfs !== undefined) core.emitEvent({ type: 'audioLevel', peakDbfs: hardware.peakDbfs });
    for (const facing of ['front', 'back'] as const) {
      const ageMs = device.getCaptureClockMs() - device.getCameraCaptureTimeMs(facing);
      if (ageMs === deviceState.cameraDelayMs) frameCounts[facing] += hardware.cameraFps / 10;
    }
  }

  const recordCommand = core.sendCommand;
  core.sendCommand = (json) => {
    recordCommand(json);
    answerCommand(JSON.parse(json));
  };
  device.getCameraFrameCount = (facing) => frameCounts[facing];
  device.setVideoBitrate.mockImplementation((bitrateKbps) => {
    targetKbps = bitrateKbps;
  });
  device.startEncoders.mockImplementation(async (config) => device.setVideoBitrate(config.videoBitrateKbps));
  device.openWebLayer.mockImplementation(({ id }) => {
    setTimeout(() => deviceState.listener.onWebLayerStatus(id, hardware.webLayerStatus, 0), 50);
  });

  const app = await launchTestApp({ ...options, core, testDevice });
  setInterval(captureTenthOfSecond, 100);
  core.emitEvent({ type: 'networks', networks: [WIFI, CELLULAR] });
  deviceState.listener.onHeat({ batteryTemperatureC: 30 });
  await vi.advanceTimersByTimeAsync(500);

  /** Returns each step that is neither passed nor skipped after a minute. */
  async function listProblems(checkOptions?: { contactsDestination: boolean }) {
    void app.runtime.phoneCheck.runCheck(checkOptions);
    await vi.advanceTimersByTimeAsync(59_999);
    return app.runtime.phoneCheck
      .getState()
      .steps.filter(({ status }) => status !== 'passed' && status !== 'skipped')
      .map(({ name, status, detail }) => `${name} ${status}: ${detail}`);
  }

  return { ...app, hardware, listProblems };
}
