import type { Unsubscribe } from 'nanoevents';
import type { ComponentType } from 'react';
import type { CoreChannel, DeviceLayer, WebLayerConfig } from 'stream-engine';
import type { SecretStore } from '../lib/storage/secret-vault';
import type { BackupFiles } from './backup-files';
import type { CameraService } from './camera-service';
import type { DiagnosticsService } from './diagnostics-service';
import type { DiscoveryService } from './discovery-service';
import type { MarkerFiles } from './marker-files';
import type { PermissionService } from './permission-service';
import type { RecordingFiles } from './recording-files';
import type { SpeechService } from './speech-service';

export interface BatteryStatus {
  /** Absent if the device reports no level. */
  levelPct?: number;
  isCharging: boolean;
}

/** Measures durations. `Date` jumps when the time is set, and `performance.now` stops while a phone sleeps. */
export interface Clock {
  /** Monotonic, and counts suspension. The origin is arbitrary, so a value must not be stored. */
  getTimeMs(): number;
}

/** Each `watch` method reports the current value first, then every change. */
export interface SystemService {
  watchBattery(listener: (status: BatteryStatus) => void): Unsubscribe;
  /** 0 in portrait, 90 with the phone turned counterclockwise, 180, or 270. */
  watchDisplayRotation(listener: (rotationDegrees: number) => void): Unsubscribe;
  /** The text size in the system's settings. 1 is the default. */
  watchFontScale(listener: (fontScale: number) => void): Unsubscribe;
  /** False while the app is in the background or the screen is locked. */
  watchVisibility(listener: (isVisible: boolean) => void): Unsubscribe;
  /** Calls the handler instead of leaving the screen when the system's Back button is pressed. */
  interceptBackButton(handler: () => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
  /** From 0 to 1. It never brightens the screen, and 1 restores the user's brightness. */
  setBrightnessLimit(limit: number): void;
  /** Keeps capture, sockets and JavaScript running while the app is not visible. */
  setBackgroundStreaming(isEnabled: boolean): void;
  /** The same without capture, for a Moblink relay. iOS cannot do this. */
  setBackgroundRelaying(isEnabled: boolean): void;
  /** True while the system refuses either request, which is retried. */
  watchBackgroundFailure(listener: (hasFailed: boolean) => void): Unsubscribe;
  /**
   * Routes the new connections of JavaScript and of web pages over a `DeviceNetwork`, or with undefined over the
   * default route. Returns false if the system refuses, as iOS always does.
   */
  bindProcessToNetwork(networkId: string | undefined): boolean;
  vibrate(pulseCount: number): void;
  shareText(text: string): Promise<void>;
}

/** TypeScript makes every request through this, with the services' real URLs. */
export interface NetworkService {
  fetch(url: string, init?: RequestInit): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}

export interface WebPage extends WebLayerConfig {
  /** The page's width in CSS pixels, which is scaled to `widthPx`. By default they are equal. */
  layoutWidthPx?: number;
  /** Added to the main frame, after its own styles. */
  css?: string;
}

export interface WebTileProps {
  page: WebPage;
  /** Called after each load. Only for the app's bundled pages, which are not sandboxed so that scripts reach them. */
  onLoad?: (runScript: (script: string) => void) => void;
}

export interface RemoteImageProps {
  url: string;
  onError: () => void;
}

/** Each view fills its parent and takes no touches. */
export interface Views {
  /** The painted frame. At most one is mounted, in a parent of the scene's aspect ratio. With none, no preview is drawn. */
  Preview: ComponentType;
  /** A page laid out at `widthPx` by `heightPx`, scaled to fit, silent and transparent. */
  WebTile: ComponentType<WebTileProps>;
  /** An image from the network, scaled to fit. */
  RemoteImage: ComponentType<RemoteImageProps>;
}

/** Everything that differs between a phone and a computer. The entry hands it to `<App>`. */
export interface Services {
  backupFiles: BackupFiles;
  clock: Clock;
  core: CoreChannel;
  device: DeviceLayer;
  cameras: CameraService;
  diagnostics: DiagnosticsService;
  discovery: DiscoveryService;
  permissions: PermissionService;
  secrets: SecretStore;
  markerFiles: MarkerFiles;
  recordingFiles: RecordingFiles;
  speechEngine: SpeechService;
  system: SystemService;
  network: NetworkService;
  views: Views;
}
