import type { CoreClient } from 'stream-engine';
import type { ReadonlyStore } from '../../../lib/state/store';
import type { RetryQueue } from '../../../lib/storage/retry-queue';
import type { SecretStore } from '../../../lib/storage/secret-vault';
import type { Permission } from '../../../services/permission-service';
import type { RecordingFiles } from '../../../services/recording-files';
import { SILENCE_THRESHOLD_DBFS } from '../../../stream/audio-format';
import type { CaptureStatus } from '../../../stream/capture-status';
import type { Environment } from '../../../stream/environment';
import { canCapture, PERMISSIONS, type PermissionStatuses } from '../../../stream/permissions';
import type { Settings } from '../../../stream/settings';
import type { WebLayers } from '../../../stream/web-layers';
import { formatBytes } from '../../../ui/format';
import { isBatteryLow } from '../../alerts/device-notices';
import type { Microphone } from '../../audio/microphone';
import type { HeatStatus } from '../../heat/heat';
import { MIN_FREE_BYTES } from '../../recording/recorder';
import type { CheckRun, StepResult } from './check-run';

const SOUND_TIMEOUT_MS = 4000;
const WEB_LAYER_TIMEOUT_MS = 15_000;
const KEYCHAIN_KEY = 'phoneCheck';
export const TEST_PAGE = { id: 'phone-check', html: '<p>Check</p>', widthPx: 320, heightPx: 180 };
const PERMISSION_NAMES: Record<Permission, string> = {
  camera: 'camera',
  microphone: 'microphone',
  localNetwork: 'local network',
};

export interface DeviceStepDependencies {
  captureStatus: ReadonlyStore<CaptureStatus>;
  core: CoreClient;
  createUuid(): string;
  databaseWrites: RetryQueue;
  environment: ReadonlyStore<Environment>;
  heat: ReadonlyStore<HeatStatus>;
  microphone: Microphone;
  permissions: ReadonlyStore<PermissionStatuses>;
  recordingFiles: RecordingFiles;
  secrets: SecretStore;
  settings: ReadonlyStore<Settings>;
  webLayers: WebLayers;
}

export function checkPermissions({ permissions }: DeviceStepDependencies): StepResult {
  const statuses = permissions.getState();
  const missing = PERMISSIONS.filter((permission) => statuses[permission] !== 'granted');
  if (missing.length === 0) return { status: 'passed', detail: 'All allowed.' };
  const names = missing.map((permission) => PERMISSION_NAMES[permission]).join(', ');
  return { status: canCapture(statuses) ? 'warning' : 'failed', detail: `Not allowed: ${names}.` };
}

export function checkHeat({ heat }: DeviceStepDependencies): StepResult {
  const { severity, levelText, degreesText } = heat.getState();
  const label = levelText ?? degreesText;
  if (severity === 'unknown') return { status: 'warning', detail: 'The phone does not report it.' };
  if (severity === 'normal') return { status: 'passed', detail: `${label}.` };
  return { status: severity === 'critical' ? 'failed' : 'warning', detail: `${label}. Let the phone cool.` };
}

export function checkBattery({ environment }: DeviceStepDependencies): StepResult {
  const { battery } = environment.getState();
  if (battery.levelPct === undefined) return { status: 'warning', detail: 'The phone does not report it.' };
  if (isBatteryLow(battery))
    return { status: 'warning', detail: `Only ${battery.levelPct} %. Charge the phone.` };
  return { status: 'passed', detail: `${battery.levelPct} %.` };
}

export async function checkStorage(
  { databaseWrites, recordingFiles }: DeviceStepDependencies,
  run: CheckRun,
): Promise<StepResult> {
  const freeBytes = await run.waitForCall(recordingFiles.getFreeBytes());
  const detail = `${formatBytes(freeBytes)} free.`;
  if (databaseWrites.isFailing.getState())
    return { status: 'failed', detail: `Changes cannot be saved. ${detail}` };
  if (freeBytes < MIN_FREE_BYTES) return { status: 'warning', detail: `Too full to record. ${detail}` };
  return { status: 'passed', detail };
}

export async function checkKeychain(
  { createUuid, secrets }: DeviceStepDependencies,
  run: CheckRun,
): Promise<StepResult> {
  const value = createUuid();
  async function storeAndReadValue(): Promise<string | undefined> {
    await secrets.setSecret(KEYCHAIN_KEY, value);
    return secrets.getSecret(KEYCHAIN_KEY).finally(() => secrets.deleteSecret(KEYCHAIN_KEY));
  }
  return (await run.waitForCall(storeAndReadValue())) === value
    ? { status: 'passed', detail: 'Keys can be saved and read.' }
    : { status: 'failed', detail: 'A saved key did not come back.' };
}

export async function checkMicrophone(
  { captureStatus, core, microphone, settings }: DeviceStepDependencies,
  run: CheckRun,
): Promise<StepResult> {
  let peakDbfs = -Infinity;
  const unsubscribe = core.on('audioLevel', (level) => {
    peakDbfs = Math.max(peakDbfs, level.peakDbfs);
  });
  const hasSound = await run
    .waitUntil(() => peakDbfs > SILENCE_THRESHOLD_DBFS, SOUND_TIMEOUT_MS)
    .finally(unsubscribe);

  const name = microphone.activeInput.getState()?.name ?? 'The microphone';
  const chosen = settings.getState().microphone;
  if (captureStatus.getState().isMicrophoneTaken)
    return { status: 'failed', detail: 'Another app is using it.' };
  if (peakDbfs === -Infinity)
    return { status: 'failed', detail: `${name} did not start. The error log may say why.` };
  if (!hasSound) return { status: 'failed', detail: `${name} gives only silence.` };
  if (chosen && !microphone.getState().inputs.some(({ id }) => id === chosen.id))
    return { status: 'warning', detail: `${chosen.name} is not connected. ${name} is used instead.` };
  return { status: 'passed', detail: `${name} hears sound.` };
}

export async function checkWebLayer(
  { webLayers }: DeviceStepDependencies,
  run: CheckRun,
): Promise<StepResult> {
  webLayers.setLayer({ page: TEST_PAGE, opacity: 1, zIndex: 0, isPrivate: true, isStatic: true });
  try {
    await run.waitUntil(() => webLayers.getState()[TEST_PAGE.id]?.status !== 'loading', WEB_LAYER_TIMEOUT_MS);
    const layer = webLayers.getState()[TEST_PAGE.id];
    if (layer?.hasFrame) return { status: 'passed', detail: 'A test page was drawn.' };
    return { status: 'failed', detail: `A test page was not drawn (${layer?.failure?.cause ?? 'timeout'}).` };
  } finally {
    webLayers.removeLayer(TEST_PAGE.id);
  }
}
