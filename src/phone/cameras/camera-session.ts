import { delay } from 'es-toolkit';
import type {
  CameraController,
  CameraFactory,
  CameraSession,
  CameraSessionConnection,
} from 'react-native-vision-camera';

/** Covers opening a camera, and a stabilizer that holds its first frames back. */
const FIRST_FRAME_TIMEOUT_MS = 4000;
const POLL_INTERVAL_MS = 50;

export interface RunningSession {
  /**
   * Keeps the outputs from being garbage-collected. On iOS, an output owns the delegate that receives
   * its frames, and neither VisionCamera nor AVFoundation retains it.
   */
  connections: CameraSessionConnection[];
  /** In the order of the connections. */
  controllers: CameraController[];
  stop(): Promise<void>;
}

interface FirstFrameCheck {
  /** In the order of the connections. */
  getFrameCounts(): number[];
  /** How many cameras must deliver within `FIRST_FRAME_TIMEOUT_MS`. */
  minDeliveringCount: number;
}

/**
 * Rejects on an error before the first frames, or if they never come: either is how a phone refuses a format.
 * An interrupted session is accepted, because it delivers when the camera returns.
 */
async function startCapture(session: CameraSession, check: FirstFrameCheck): Promise<void> {
  let sessionError: Error | undefined;
  let wasInterrupted = false;
  const subscriptions = [
    session.addOnErrorListener((error) => {
      sessionError = error;
    }),
    session.addOnInterruptionStartedListener(() => {
      wasInterrupted = true;
    }),
  ];
  const initialCounts = check.getFrameCounts();
  const countDelivering = (): number =>
    check.getFrameCounts().filter((count, index) => count !== initialCounts[index]).length;

  try {
    await session.start();
    for (let waitedMs = 0; waitedMs < FIRST_FRAME_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
      if (sessionError) throw sessionError;
      if (wasInterrupted || countDelivering() === initialCounts.length) return;
      await delay(POLL_INTERVAL_MS);
    }
    if (countDelivering() < check.minDeliveringCount) {
      throw new Error(
        `${countDelivering()} of ${initialCounts.length} cameras delivered a frame within ${FIRST_FRAME_TIMEOUT_MS} ms`,
      );
    }
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** Starts a new session, because Android ends a session for good when its activity is destroyed. */
export async function startSession(
  visionCamera: CameraFactory,
  connections: CameraSessionConnection[],
  check: FirstFrameCheck,
): Promise<RunningSession> {
  const session = await visionCamera.createCameraSession(connections.length > 1);
  const stop = async (): Promise<void> => {
    await session.stop();
    session.dispose();
  };

  try {
    // Listeners come after this call, in which CameraX replays the camera's last state: the previous attempt's error.
    const controllers = await session.configure(connections);
    await startCapture(session, check);
    return { connections, controllers, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
