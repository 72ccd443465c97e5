import { startAlerts } from '../../features/alerts/alerts';
import { createMicrophone, type Microphone } from '../../features/audio/microphone';
import { type BrowserSources, loadBrowserSources } from '../../features/browser-sources/browser-sources';
import { trackCoveredFrames } from '../../features/browser-sources/covers';
import { startServerProbes } from '../../features/browser-sources/server-probes';
import { startSourceLayers } from '../../features/browser-sources/source-layers';
import { type CameraControls, createCameraControls } from '../../features/cameras/camera-controls';
import { type CameraManager, createCameraManager } from '../../features/cameras/camera-manager';
import { CAMERA_CONFIG_DOCUMENT } from '../../features/cameras/camera-plan';
import { createInsetPause, type InsetPause } from '../../features/cameras/inset-pause';
import { loadPipLayout, type PipLayoutStore } from '../../features/cameras/pip-layout-store';
import { type Destinations, loadDestinations } from '../../features/destinations/destinations';
import { createStatsHistory } from '../../features/health/stats-history';
import { loadTimeline, type Timeline } from '../../features/health/timeline';
import { createBatteryMinutesLeft } from '../../features/heat/battery-time';
import type { HeatStatus } from '../../features/heat/heat';
import { startHeatControl } from '../../features/heat/heat-control';
import { createHeatMonitor } from '../../features/heat/heat-monitor';
import { createHeatStep } from '../../features/heat/heat-steps';
import { type DataBudget, loadDataBudget } from '../../features/links/data-budget';
import { startFallbackRoute } from '../../features/links/fallback-route';
import { type LinkList, loadLinkList } from '../../features/links/link-list';
import { createPocketMode, type PocketMode } from '../../features/pocket/pocket-mode';
import { createPrivacy, type Privacy } from '../../features/privacy/privacy';
import { loadPrivacyCard, type PrivacyCard } from '../../features/privacy/privacy-card';
import { createRecorder, type Recorder } from '../../features/recording/recorder';
import { createStore, type ReadonlyStore, type Store } from '../../lib/state/store';
import { loadDocument } from '../../lib/storage/stored-document';
import { type Broadcast, createBroadcast } from '../../stream/broadcast';
import { type CaptureStatus, createCaptureStatus } from '../../stream/capture-status';
import { type Compositor, createCompositor } from '../../stream/compositor';
import { createNotices, type Notices } from '../../stream/notices/notices';
import { createOnAirStore, type OnAir } from '../../stream/on-air';
import type { SessionStats } from '../../stream/session';
import { MAX_WEB_LAYER_FPS, startLayerPlayback } from '../../stream/web-layer-playback';
import { startLayerRecovery } from '../../stream/web-layer-recovery';
import { createWebLayers, type WebLayers } from '../../stream/web-layers';
import type { AppContext } from './app-context';

/** Everything that makes, sends and monitors the stream. Chat and the remote panel build on it. */
export interface StreamFeatures extends AppContext {
  batteryMinutesLeft: ReadonlyStore<number | undefined>;
  broadcast: Broadcast;
  browserSources: BrowserSources;
  cameraControls: CameraControls;
  cameraManager: CameraManager;
  captureStatus: ReadonlyStore<CaptureStatus>;
  compositor: Compositor;
  links: LinkList;
  dataBudget: DataBudget;
  destinations: Destinations;
  /** The network that chat and web pages use in place of a dead default route. */
  fallbackNetworkId: ReadonlyStore<string | undefined>;
  /** While true, chat and web pages stay on a dead default route. */
  hasLocalPeer: Store<boolean>;
  heat: ReadonlyStore<HeatStatus>;
  heatStep: ReadonlyStore<number>;
  insetPause: InsetPause;
  /** Lower it to reduce the snapshot rate of every web layer. */
  maxWebLayerFps: Store<number>;
  microphone: Microphone;
  notices: Notices;
  offlineSourceIds: ReadonlyStore<string[]>;
  onAir: ReadonlyStore<OnAir>;
  pipLayout: PipLayoutStore;
  pocketMode: PocketMode;
  privacy: Privacy;
  privacyCard: PrivacyCard;
  recorder: Recorder;
  statsHistory: ReadonlyStore<SessionStats[]>;
  timeline: Timeline;
  webLayers: WebLayers;
}

export async function loadStreamFeatures(context: AppContext): Promise<StreamFeatures> {
  const links = await loadLinkList(context);
  const privacyCard = await loadPrivacyCard(context);
  const [destinations, browserSources, pipLayout, cameraConfig, dataBudget, timeline] = await Promise.all([
    loadDestinations(context),
    loadBrowserSources(context),
    loadPipLayout(context),
    loadDocument(context, CAMERA_CONFIG_DOCUMENT),
    loadDataBudget({ ...context, links }),
    loadTimeline(context),
  ]);

  const captureStatus = createCaptureStatus(context);
  const webLayers = createWebLayers(context);
  const insetPause = createInsetPause(webLayers);
  const cameraManager = createCameraManager({
    ...context,
    config: cameraConfig,
    pipLayout,
    captureStatus,
    isInsetPaused: insetPause.isPaused,
  });
  const cameraControls = createCameraControls(context.cameras, cameraManager);
  const maxWebLayerFps = createStore(() => MAX_WEB_LAYER_FPS);
  const privacy = createPrivacy({ ...context, captureStatus }, cameraManager.capture);
  const hasCoveredFrames = trackCoveredFrames(cameraManager.capture);
  const compositor = createCompositor({
    ...context,
    cameraManager,
    hasCoveredFrames,
    pipLayout,
    privacy,
    webLayers,
  });
  const heat = createHeatMonitor(context);
  const heatStep = createHeatStep({ ...context, heat });
  const pocketMode = createPocketMode();
  const microphone = createMicrophone({ ...context, captureStatus });
  const recorder = createRecorder({ ...context, scene: compositor.scene });
  const onAir = createOnAirStore({
    ...context,
    cameraManager,
    captureStatus,
    compositor,
    microphone,
    privacy,
  });
  const hasLocalPeer = createStore(() => false);
  const fallbackNetworkId = startFallbackRoute({ ...context, dataBudget, hasLocalPeer });
  const notices = createNotices(onAir);

  startSourceLayers(context.settings, browserSources, webLayers, hasCoveredFrames);
  privacyCard.startLayer(webLayers);
  insetPause.startCover(cameraManager);
  startHeatControl({
    ...context,
    cameraControls,
    compositor,
    heatStep,
    insetPause,
    maxWebLayerFps,
    pocketMode,
  });
  startLayerPlayback({ ...context, privacy, scene: compositor.scene, maxWebLayerFps, webLayers });
  startLayerRecovery({ ...context, fallbackNetworkId, webLayers });
  startAlerts(context, notices);

  return {
    ...context,
    batteryMinutesLeft: createBatteryMinutesLeft(context),
    broadcast: createBroadcast({
      ...context,
      destinations,
      networkCounts: dataBudget.networkCounts,
      scene: compositor.scene,
    }),
    browserSources,
    cameraControls,
    cameraManager,
    captureStatus,
    compositor,
    links,
    dataBudget,
    destinations,
    fallbackNetworkId,
    hasLocalPeer,
    heat,
    heatStep,
    insetPause,
    maxWebLayerFps,
    microphone,
    notices,
    offlineSourceIds: startServerProbes({ ...context, webLayers }),
    onAir,
    pipLayout,
    pocketMode,
    privacy,
    privacyCard,
    recorder,
    statsHistory: createStatsHistory(context.session),
    timeline,
    webLayers,
  };
}
