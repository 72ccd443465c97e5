import type { SystemService } from '../../services/services';
import { reportError } from '../native/recovered-errors';
import type { AppStateSource } from './app-state';

const SAMPLE_INTERVAL_MS = 200;
/** Longer than a step or a bump, and than iOS takes to rotate the screen by itself. */
const STABLE_SAMPLE_COUNT = 5;
/** Below 45, so that a phone that is flat or between two orientations has none. */
const MAX_TILT_DEGREES = 40;

/** In g, towards the ground: x is to the right and y to the top of an upright screen. */
interface Acceleration {
  x: number;
  y: number;
  z: number;
}

/** `name` is a key of Expo's `OrientationLock`, where the side is that of the phone's bottom edge. */
const ORIENTATIONS = [
  { name: 'PORTRAIT_UP', rotationDegrees: 0, gravityX: 0, gravityY: -1 },
  { name: 'LANDSCAPE_RIGHT', rotationDegrees: 90, gravityX: -1, gravityY: 0 },
  { name: 'PORTRAIT_DOWN', rotationDegrees: 180, gravityX: 0, gravityY: 1 },
  { name: 'LANDSCAPE_LEFT', rotationDegrees: 270, gravityX: 1, gravityY: 0 },
] as const;

type Orientation = (typeof ORIENTATIONS)[number];

interface Dependencies extends Pick<SystemService, 'watchDisplayRotation'> {
  accelerometer: {
    setUpdateInterval(intervalMs: number): void;
    addListener(listener: (acceleration: Acceleration) => void): unknown;
  };
  appState: AppStateSource;
  /** Rejects for an orientation that the phone lacks, such as upside down with Face ID. */
  lockOrientation(name: Orientation['name']): Promise<void>;
}

function findOrientation({ x, y, z }: Acceleration): Orientation | undefined {
  const minProjection = Math.hypot(x, y, z) * Math.cos((MAX_TILT_DEGREES * Math.PI) / 180);
  return ORIENTATIONS.find(({ gravityX, gravityY }) => x * gravityX + y * gravityY > minProjection);
}

/**
 * iOS only. The picture follows the screen, so this rotates the screen when the rotation lock keeps it from
 * following the phone. Android does that itself, because the activity's orientation is `fullSensor`.
 */
export function overrideRotationLock(dependencies: Dependencies): void {
  const { accelerometer, appState, lockOrientation, watchDisplayRotation } = dependencies;
  let displayRotationDegrees: number | undefined;
  let previousOrientation: Orientation | undefined;
  let sampleCount = 0;

  watchDisplayRotation((rotationDegrees) => {
    displayRotationDegrees = rotationDegrees;
  });
  accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  accelerometer.addListener((acceleration) => {
    const orientation = appState.currentState === 'active' ? findOrientation(acceleration) : undefined;
    sampleCount = orientation === previousOrientation ? sampleCount + 1 : 1;
    previousOrientation = orientation;
    if (!orientation || sampleCount !== STABLE_SAMPLE_COUNT) return;
    if (orientation.rotationDegrees === displayRotationDegrees) return;
    lockOrientation(orientation.name).catch((error) =>
      reportError(`lockOrientation ${orientation.name}`, error),
    );
  });
}
