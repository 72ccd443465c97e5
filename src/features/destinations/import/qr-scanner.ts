import type { Unsubscribe } from 'nanoevents';
import type { CameraService } from '../../../services/camera-service';
import type { Session } from '../../../stream/session';

interface Dependencies {
  cameras: CameraService;
  session: Session;
}

/** Scans only between streams. It stops the moment one starts, without waiting for a render. */
export function watchQrCodesWhileIdle(
  { cameras, session }: Dependencies,
  listener: (text: string) => void,
): Unsubscribe {
  let stopScanning: Unsubscribe | undefined;

  function setScanning(isEnabled: boolean): void {
    if (isEnabled) {
      stopScanning ??= cameras.watchQrCodes(listener);
    } else {
      stopScanning?.();
      stopScanning = undefined;
    }
  }

  setScanning(!session.status.getState().isActive);
  const unsubscribe = session.status.subscribe(({ isActive }) => setScanning(!isActive));
  return () => {
    unsubscribe();
    setScanning(false);
  };
}
