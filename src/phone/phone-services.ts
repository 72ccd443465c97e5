import type { Services } from '../services/services';
import { createBackupFiles } from './backup-files';
import { createPhoneCameras } from './cameras/phone-cameras';
import { createDeviceLayer } from './device/device-layer';
import { createDiagnostics } from './diagnostics';
import { createDiscovery } from './discovery';
import { createKeychain } from './keychain';
import type { PhoneLibraries } from './libraries/phone-libraries';
import { createMarkerFiles } from './marker-files';
import { createPermissions } from './permissions';
import { createRecordingFiles } from './recording-files';
import { createPhoneSpeech } from './speech';
import { createPhoneSystem } from './system/phone-system';
import { createViews } from './views/views';

export function createPhoneServices(libraries: PhoneLibraries): Services {
  const { platform, nitro, visionCamera, Zeroconf } = libraries;
  if (platform === 'ios') nitro.createHybridObject('IosPrivacy').excludeAppDataFromBackup();

  const core = nitro.createHybridObject('Core');
  const device = createDeviceLayer(libraries, core);
  const cameraBridge = nitro.createHybridObject('CameraBridge');
  const system = createPhoneSystem(libraries);
  return {
    clock: { getTimeMs: () => core.getContinuousTimeMs() },
    core,
    device,
    cameras: createPhoneCameras({
      platform,
      visionCamera,
      bridge: cameraBridge,
      device,
      system,
    }),
    diagnostics: createDiagnostics(libraries),
    discovery: createDiscovery(new Zeroconf()),
    permissions: createPermissions(libraries),
    secrets: createKeychain(libraries.keychain),
    markerFiles: createMarkerFiles(libraries),
    backupFiles: createBackupFiles(libraries),
    recordingFiles: createRecordingFiles(libraries),
    speechEngine: createPhoneSpeech(libraries.speech),
    system,
    network: { fetch: (url, init) => fetch(url, init), openWebSocket: (url) => new WebSocket(url) },
    views: createViews(libraries, cameraBridge),
  };
}
