import type { Unsubscribe } from 'nanoevents';
import type { CameraFacing, Stabilization } from 'stream-engine';

export interface CameraInfo {
  id: string;
  facing: CameraFacing;
  /** The lens as users know it, such as "Wide" or "Ultra wide". */
  name: string;
  /** Those of 24, 25, 30 and 60 that the camera delivers. */
  supportedFps: number[];
  /** Always includes `off`. */
  supportedModes: Stabilization[];
  /** The phone may accept `eis` without applying it. */
  isEisUnreliable?: boolean;
  /** A factor of 1 is the lens's own field of view. */
  minZoom: number;
  maxZoom: number;
  hasTorch: boolean;
  supportsFocus: boolean;
}

export interface CameraPair {
  frontId: string;
  backId: string;
}

export interface CameraCapabilities {
  /** The first camera of each facing is its default. */
  cameras: CameraInfo[];
  /** The cameras that can run at the same time. Empty if the phone runs only one. */
  concurrentPairs: CameraPair[];
}

export interface CameraRequest {
  /** One camera, or one of `concurrentPairs`. */
  cameras: { id: string; facing: CameraFacing; stabilization: Stabilization }[];
  /** The preferred capture size, in landscape. */
  widthPx: number;
  heightPx: number;
  fps: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Open cameras feed the device layer's painter natively. Callers never overlap `open` and `close`. */
export interface CameraService {
  /** Needs the camera permission. */
  getCapabilities(): Promise<CameraCapabilities>;
  /** Replaces the running cameras, and resets zoom, focus and torch. The same request restarts capture. */
  open(request: CameraRequest): Promise<void>;
  /** The painter keeps the last frames, which are the still frame during a call. */
  close(): Promise<void>;
  setZoom(facing: CameraFacing, zoomFactor: number): Promise<void>;
  /** The point is in fractions of the camera's buffer, before rotation and mirroring. */
  focusAt(facing: CameraFacing, point: Point): Promise<void>;
  setTorch(facing: CameraFacing, isOn: boolean): Promise<void>;
  /** Reports the text of QR codes that the open cameras see. Never called while streaming. */
  watchQrCodes(listener: (text: string) => void): Unsubscribe;
}
