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

/** `getOutcome` maps an output's config to 'frames', 'noFrames', 'configureError' or 'sessionError'. */
function createFixture(getOutcome = () => 'frames', overrides = {}) {
  const sessions = [];
  let frameCount = 0;

  function createSession(isMultiCam) {
    let reportError;
    const session = {
      isMultiCam,
      isDisposed: false,
      addOnErrorListener: (listener) => {
        reportError = listener;
        return { remove() {} };
      },
      configure: async (connections) => {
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
        const outcome = getOutcome(session.outputs[0]);
        if (outcome === 'frames') setTimeout(() => frameCount++, 300);
        if (outcome === 'sessionError') setTimeout(() => reportError(new Error('hardware cost')), 300);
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
      createDeviceFactory: async () => ({ getCameraForId: (id) => ({ id, hasTorch: id === '0' }) }),
    },
    bridge: { createCameraOutput: (config) => config },
    device: { getCameraFrameCount: () => frameCount },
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
    { facing: 'back', widthPx: 1920, heightPx: 1080, fps: 30, stabilization: 'ois' },
    { facing: 'front', widthPx: 1920, heightPx: 1080, fps: 30, stabilization: 'off' },
  ]);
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

test.each(['configureError', 'sessionError'])('a %s steps down to 720p', async (failure) => {
  const { sessions, openCameras } = createFixture(({ heightPx }) => (heightPx > 720 ? failure : 'frames'));
  await openCameras();
  expect(sessions.filter(({ isDisposed }) => !isDisposed).map(({ outputs }) => outputs[0].heightPx)).toEqual([
    720,
  ]);
});

test('an interrupted camera keeps its session and its format', async () => {
  const { sessions, openCameras } = createFixture(() => 'noFrames');
  await openCameras();
  expect(sessions).toMatchObject([{ isDisposed: false }]);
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
