import { createNanoEvents } from 'nanoevents';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPhoneCameras } from './phone-cameras';

const request = {
  cameras: [
    { id: '0', facing: 'back', stabilization: 'ois' },
    { id: '1', facing: 'front', stabilization: 'off' },
  ],
  widthPx: 1920,
  heightPx: 1080,
  fps: 30,
};

/**
 * `getOutcome` maps an output's config to 'frames', 'noFrames', 'interruption', 'configureError' or 'sessionError'.
 * Like CameraX, `configure` replays the error of the previous session.
 */
function createFixture(getOutcome = () => 'frames', overrides = {}) {
  const sessions = [];
  const frameCounts = { back: 0, front: 0 };
  let lastError;

  function emitOutcome(events, output) {
    const outcome = getOutcome(output);
    if (outcome === 'frames') frameCounts[output.facing]++;
    if (outcome === 'interruption') events.emit('interruption');
    if (outcome === 'sessionError') {
      lastError = new Error('hardware cost');
      events.emit('error', lastError);
    }
  }

  function createSession(isMultiCam) {
    const events = createNanoEvents();
    const session = {
      isMultiCam,
      isDisposed: false,
      addOnErrorListener: (listener) => ({ remove: events.on('error', listener) }),
      addOnInterruptionStartedListener: (listener) => ({ remove: events.on('interruption', listener) }),
      configure: async (connections) => {
        if (lastError) events.emit('error', lastError);
        session.outputs = connections.map(({ outputs }) => outputs[0].output);
        if (getOutcome(session.outputs[0]) === 'configureError') throw new Error('unsupported');
        session.controllers = connections.map(({ input }) => ({
          device: input,
          minZoom: 1,
          maxZoom: 4,
          setZoom: vi.fn(async () => {}),
          setTorchMode: vi.fn(async () => {}),
        }));
        return session.controllers;
      },
      start: async () => {
        lastError = undefined;
        for (const output of session.outputs) setTimeout(() => emitOutcome(events, output), 300);
      },
      stop: async () => {},
      dispose: () => {
        session.isDisposed = true;
      },
    };
    sessions.push(session);
    return session;
  }

  const cameras = createPhoneCameras({
    platform: 'android',
    visionCamera: {
      createCameraSession: async (isMultiCam) => createSession(isMultiCam),
      createDeviceFactory: async () => ({
        getCameraForId: (id) => ({
          id,
          hasTorch: id === '0',
          supportsPreviewStabilizationMode: () => id === '0',
        }),
      }),
    },
    bridge: { createCameraOutput: (config) => config },
    device: { getCameraFrameCount: (facing) => frameCounts[facing] },
    ...overrides,
  });
  const openCameras = (cameraRequest = request) =>
    Promise.all([cameras.open(cameraRequest), vi.runAllTimersAsync()]);
  return { cameras, sessions, openCameras };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('each camera gets an output with its own stabilization', async () => {
  const { sessions, openCameras } = createFixture();
  await openCameras();
  expect(sessions[0].outputs).toEqual([
    {
      facing: 'back',
      widthPx: 1920,
      heightPx: 1080,
      fps: 30,
      stabilization: 'ois',
      usesPreviewStabilization: false,
    },
    {
      facing: 'front',
      widthPx: 1920,
      heightPx: 1080,
      fps: 30,
      stabilization: 'off',
      usesPreviewStabilization: false,
    },
  ]);
});

test('EIS uses preview stabilization on the camera that lists it', async () => {
  const { sessions, openCameras } = createFixture();
  await openCameras({
    ...request,
    cameras: request.cameras.map((camera) => ({ ...camera, stabilization: 'eis' })),
  });
  expect(sessions[0].outputs.map((output) => output.usesPreviewStabilization)).toEqual([true, false]);
});

test('only two cameras use a multi-camera session', async () => {
  const { sessions, openCameras } = createFixture();
  await openCameras();
  await openCameras({ ...request, cameras: [request.cameras[0]] });
  expect(sessions.map(({ isMultiCam }) => isMultiCam)).toEqual([true, false]);
});

test('the same request replaces the session', async () => {
  const { sessions, openCameras } = createFixture();
  await openCameras();
  await openCameras();
  expect(sessions.map(({ isDisposed }) => isDisposed)).toEqual([true, false]);
});

test.each(['configureError', 'sessionError', 'noFrames'])(
  'the outcome %s steps down to 720p',
  async (failure) => {
    const { sessions, openCameras } = createFixture(({ heightPx }) => (heightPx > 720 ? failure : 'frames'));
    await openCameras();
    expect(
      sessions.filter(({ isDisposed }) => !isDisposed).map(({ outputs }) => outputs[0].heightPx),
    ).toEqual([720]);
  },
);

test('an interrupted camera keeps its session and its format', async () => {
  const { sessions, openCameras } = createFixture(() => 'interruption');
  await openCameras();
  expect(sessions).toMatchObject([{ isDisposed: false }]);
});

test('open rejects when no format delivers a frame', async () => {
  const { openCameras } = createFixture(() => 'noFrames');
  await expect(openCameras()).rejects.toThrow('0 of 2 cameras delivered a frame within 4000 ms');
});

test('the last format is kept if one of two cameras delivers', async () => {
  const { sessions, openCameras } = createFixture(({ facing }) =>
    facing === 'back' ? 'frames' : 'noFrames',
  );
  await openCameras();
  expect(sessions.map(({ isDisposed }) => isDisposed)).toEqual([true, false]);
});

test('iOS opens no session until the app is visible', async () => {
  let reportVisibility;
  const watchVisibility = (listener) => {
    reportVisibility = listener;
    listener(false);
    return () => {};
  };
  const { cameras, sessions } = createFixture(() => 'frames', {
    platform: 'ios',
    system: { watchVisibility },
  });
  const opening = cameras.open(request);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sessions).toHaveLength(0);

  reportVisibility(true);
  await Promise.all([opening, vi.runAllTimersAsync()]);
  expect(sessions).toHaveLength(1);
});

test('open rejects when every format fails', async () => {
  const { openCameras } = createFixture(() => 'sessionError');
  await expect(openCameras()).rejects.toThrow('hardware cost');
});

test('a temporary failure does not lower later opens', async () => {
  const getOutcome = vi.fn(() => 'frames').mockReturnValueOnce('configureError');
  const { sessions, openCameras } = createFixture(getOutcome);
  await openCameras();
  await openCameras();
  expect(sessions.map(({ outputs }) => outputs[0].heightPx)).toEqual([1080, 720, 1080]);
});

test("zoom is clamped to the running camera's range", async () => {
  const { cameras, sessions, openCameras } = createFixture();
  await openCameras();
  await cameras.setZoom('front', 9);
  expect(sessions[0].controllers[1].setZoom).toHaveBeenCalledWith(4);
});

test('the torch is set only on a camera that has one', async () => {
  const { cameras, sessions, openCameras } = createFixture();
  await openCameras();
  await cameras.setTorch('back', true);
  await cameras.setTorch('front', true);
  expect(sessions[0].controllers.map(({ setTorchMode }) => setTorchMode.mock.calls)).toEqual([[['on']], []]);
});
