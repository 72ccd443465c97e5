import { uniq } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { TEST_DESTINATION } from '../../../../test/stand-ins/app';
import { launchCheckedPhone } from '../../../../test/stand-ins/checked-phone';

async function runCheckUntilStep({ runtime: { phoneCheck } }, name) {
  void phoneCheck.runCheck();
  while (!phoneCheck.getState().steps.some((step) => step.name === name))
    await vi.advanceTimersByTimeAsync(100);
}

test('a working phone passes every step', async () => {
  const { listProblems, runtime } = await launchCheckedPhone();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  await listProblems({ contactsDestination: true });

  const { status, steps } = runtime.phoneCheck.getState();
  expect(status).toBe('finished');
  expect(steps).toHaveLength(22);
  expect(steps.filter((step) => step.status !== 'passed')).toEqual([]);
});

test('the check starts no output but the meter, and no connection', async () => {
  const { core, listProblems, runtime } = await launchCheckedPhone();
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  core.commands.length = 0;
  await listProblems();

  expect(uniq(core.commands.map(({ kind, type }) => kind ?? type))).toEqual([
    'startSocketCheck',
    'stopSocketCheck',
    'startMedia',
    'meter',
    'stopMedia',
  ]);
});

test('the check says what it cannot know without sending', async () => {
  const { listProblems, runtime } = await launchCheckedPhone();
  await listProblems();

  expect(runtime.phoneCheck.getState().steps).toContainEqual({
    name: 'Destination',
    status: 'skipped',
    detail: expect.stringContaining('slow or carries nothing'),
  });
});

test('the relays get new tunnels after the check has used them', async () => {
  const { listProblems, runtime } = await launchCheckedPhone();
  const renewTunnels = vi.spyOn(runtime.moblink.streamer.relays, 'renewTunnels');
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  await listProblems({ contactsDestination: true });

  expect(renewTunnels).toHaveBeenCalledOnce();
});

test.each(['setKeepAwake', 'setBackgroundStreaming'])(
  '%s is on only during the check',
  async (methodName) => {
    const { listProblems, system } = await launchCheckedPhone();
    await listProblems();

    expect(system[methodName].mock.calls).toEqual([[false], [true], [false]]);
  },
);

test('the check is refused while live', async () => {
  const { cameras, goLive, runtime } = await launchCheckedPhone();
  await goLive();
  cameras.open.mockClear();
  await runtime.phoneCheck.runCheck();

  expect(runtime.phoneCheck.getState().status).toBe('idle');
  expect(cameras.open).not.toHaveBeenCalled();
});

test('neither a stream nor a recording starts during the check', async () => {
  const phone = await launchCheckedPhone();
  await phone.runtime.destinations.saveDestination(TEST_DESTINATION);
  await runCheckUntilStep(phone, 'Front camera');

  expect(await phone.runtime.broadcast.startStream()).toBe('phoneCheckRunning');
  expect(await phone.runtime.recorder.startRecording()).toBe('phoneCheckRunning');
});

test('neither the other camera nor the test page enters the scene', async () => {
  const { device, getLayerIds, listProblems, runtime } = await launchCheckedPhone();
  runtime.cameraManager.setPipEnabled(false);
  const setScene = vi.spyOn(device, 'setScene');
  await listProblems();

  const paintedIds = setScene.mock.calls.flatMap(([{ layers }]) => layers.map(({ sourceId }) => sourceId));
  expect(uniq([...paintedIds, ...getLayerIds()])).toEqual(['back']);
});

test('Privacy holds through the check', async () => {
  const { device, listProblems, runtime } = await launchCheckedPhone();
  runtime.privacy.setEnabled(true);
  const setMuted = vi.spyOn(device, 'setMuted');
  const setScene = vi.spyOn(device, 'setScene');
  await listProblems();

  expect(setMuted).not.toHaveBeenCalled();
  expect(JSON.stringify(setScene.mock.calls)).not.toMatch(/"(back|front)"/);
});

test('a stopped check refuses a stream until the chosen lens delivers again', async () => {
  const phone = await launchCheckedPhone();
  const { deviceState, runtime } = phone;
  await runtime.destinations.saveDestination(TEST_DESTINATION);
  await runCheckUntilStep(phone, 'Front camera');
  deviceState.cameraDelayMs = 1600;
  runtime.phoneCheck.cancelCheck();

  await vi.advanceTimersByTimeAsync(1000);
  expect(await runtime.broadcast.startStream()).toBe('phoneCheckRunning');
  await vi.advanceTimersByTimeAsync(1000);
  expect(await runtime.broadcast.startStream()).toBeUndefined();
  expect(deviceState.cameraRequest.cameras).toMatchObject([{ id: 'wide' }, { id: 'selfie' }]);
});

test('locking the screen stops the check and its encoders', async () => {
  const phone = await launchCheckedPhone();
  await runCheckUntilStep(phone, 'H.264 bitrate');
  phone.setVisible(false);
  await vi.advanceTimersByTimeAsync(100);

  expect(phone.runtime.phoneCheck.getState().status).toBe('appHidden');
  expect(phone.device.startEncoders).toHaveBeenCalledOnce();
  expect(phone.device.stopEncoders).toHaveBeenCalled();
});

test('the check ends within a minute although every call hangs', async () => {
  const { cameras, device, hardware, listProblems, runtime } = await launchCheckedPhone();
  hardware.peakDbfs = undefined;
  cameras.open.mockReturnValue(new Promise(() => {}));
  device.startEncoders.mockReturnValue(new Promise(() => {}));

  expect(await listProblems()).toContain('Front camera failed: The phone did not answer.');
  expect(runtime.phoneCheck.getState().status).toBe('timedOut');
});

test('the check leaves no secret, page or notice behind', async () => {
  const { listProblems, runtime, storage } = await launchCheckedPhone();
  const pageIds = Object.keys(runtime.webLayers.getState());
  const onNotice = vi.fn();
  runtime.notices.events.on('started', onNotice);
  await listProblems();

  expect(storage.secrets.entries.size).toBe(0);
  expect(Object.keys(runtime.webLayers.getState())).toEqual(pageIds);
  expect(onNotice).not.toHaveBeenCalled();
});
