import { delay } from 'es-toolkit';
import type { CameraController, CameraFactory, CameraSessionConnection } from 'react-native-vision-camera';

const FIRST_FRAME_TIMEOUT_MS = 2000;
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

/**
 * Starts a new session, because Android ends a session for good when its activity is destroyed.
 * Rejects if the session fails before its first frame, which is how both platforms refuse a format.
 * A session that is only interrupted stays open, and delivers when the camera returns.
 */
export async function startSession(
  visionCamera: CameraFactory,
  connections: CameraSessionConnection[],
  getFrameCounts: () => number[],
): Promise<RunningSession> {
  const session = await visionCamera.createCameraSession(connections.length > 1);
  const stop = async (): Promise<void> => {
    await session.stop();
    session.dispose();
  };
  let sessionError: Error | undefined;
  const subscription = session.addOnErrorListener((error) => {
    sessionError = error;
  });

  try {
    const controllers = await session.configure(connections);
    const initialCounts = getFrameCounts();
    await session.start();
    for (let waitedMs = 0; waitedMs < FIRST_FRAME_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
      if (sessionError) throw sessionError;
      if (getFrameCounts().every((count, index) => count !== initialCounts[index])) break;
      await delay(POLL_INTERVAL_MS);
    }
    return { connections, controllers, stop };
  } catch (error) {
    await stop();
    throw error;
  } finally {
    subscription.remove();
  }
}
