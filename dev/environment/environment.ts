import type { CameraFacing, HeatReading } from 'stream-engine';
import type { Permission, PermissionStatus } from '../../src/services/permission-service';
import type { BatteryStatus } from '../../src/services/services';

/** `cut` loses every packet while the system still lists the network. `off` removes the network. */
export type LinkState = 'up' | 'cut' | 'off';

/** `computer` shows a test scene in place of each camera that the computer lacks. */
export type CameraSource = 'computer' | 'testScenes' | 'still' | 'busy';

export type PhoneSize = 'small' | 'large';
export type Orientation = 'portrait' | 'landscape';

/** Everything outside the app that the page's controls and the tests can change. */
export interface Environment {
  wifi: LinkState;
  cellular: LinkState;
  /** USB modems, which the system lists as Ethernet. */
  firstModem: LinkState;
  secondModem: LinkState;
  /** Spare phones that join the app as Moblink relays. The state is that of their cellular link. */
  firstRelay: LinkState;
  secondRelay: LinkState;
  thirdRelay: LinkState;
  /** The uplink's capacity. Null is unlimited. */
  wifiRateKbps: number | null;
  cellularRateKbps: number | null;
  firstModemRateKbps: number | null;
  secondModemRateKbps: number | null;
  firstRelayRateKbps: number | null;
  secondRelayRateKbps: number | null;
  thirdRelayRateKbps: number | null;
  isHotspotEnabled: boolean;
  /** A streamer that the app can join as a relay. */
  isStreamerNearby: boolean;
  isAirplaneMode: boolean;
  /** The app sets it, as on Android. HTTP and WebSocket traffic then uses this network. */
  boundNetworkId: string | null;
  usesRealChatServices: boolean;
  isChatReplayEnabled: boolean;

  cameraSource: CameraSource;
  /** These cameras deliver no frames and report nothing. */
  stalledCameras: CameraFacing[];
  /** The cameras deliver each frame 1.6 s after capturing it, as a stabilizer can. A webcam's image is not delayed. */
  areCamerasDelayed: boolean;
  /** Shown to both cameras as a QR code, unless empty. */
  qrCodeText: string;
  isHeadsetConnected: boolean;
  isMicrophoneSilent: boolean;
  /** Another app records, so the capture gets silence, as on Android. */
  isMicrophoneTaken: boolean;

  /** The app reads these three capabilities at launch. */
  supportsConcurrentCameras: boolean;
  supportsStabilization: boolean;
  /** Offers H.265. Starting the encoder still fails in a browser that cannot encode it. */
  supportsHevc: boolean;

  phoneSize: PhoneSize;
  orientation: Orientation;
  /** The system's text size. 1 is the default. */
  fontScale: number;
  permissions: Record<Permission, PermissionStatus>;
  isCallActive: boolean;
  isScreenLocked: boolean;
  /** The system refuses the foreground service, as Android can. */
  isBackgroundRefused: boolean;
  isDiskNearlyFull: boolean;
  heat: HeatReading;
  battery: BatteryStatus;
}

export const DEFAULT_ENVIRONMENT: Environment = {
  wifi: 'up',
  cellular: 'up',
  firstModem: 'off',
  secondModem: 'off',
  firstRelay: 'off',
  secondRelay: 'off',
  thirdRelay: 'off',
  wifiRateKbps: null,
  cellularRateKbps: null,
  firstModemRateKbps: null,
  secondModemRateKbps: null,
  firstRelayRateKbps: null,
  secondRelayRateKbps: null,
  thirdRelayRateKbps: null,
  isHotspotEnabled: false,
  isStreamerNearby: false,
  isAirplaneMode: false,
  boundNetworkId: null,
  usesRealChatServices: false,
  isChatReplayEnabled: false,
  cameraSource: 'computer',
  stalledCameras: [],
  areCamerasDelayed: false,
  qrCodeText: '',
  isHeadsetConnected: true,
  isMicrophoneSilent: false,
  isMicrophoneTaken: false,
  supportsConcurrentCameras: true,
  supportsStabilization: true,
  supportsHevc: false,
  phoneSize: 'large',
  orientation: 'landscape',
  fontScale: 1,
  permissions: { camera: 'granted', microphone: 'granted', localNetwork: 'granted' },
  isCallActive: false,
  isScreenLocked: false,
  isBackgroundRefused: false,
  isDiskNearlyFull: false,
  heat: { batteryTemperatureC: 33 },
  battery: { levelPct: 86, isCharging: false },
};

/** Android's largest. */
export const LARGE_FONT_SCALE = 2;

export const ENVIRONMENT_STORAGE_KEY = 'environment';

export function getDisplayRotationDegrees({ orientation }: Environment): number {
  return orientation === 'landscape' ? 90 : 0;
}
