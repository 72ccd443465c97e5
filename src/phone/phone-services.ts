import type { Services } from '../services/services';
import { createBackupFiles } from './backup-files';
import { createPhoneCameras } from './cameras/phone-cameras';
import { createDiagnostics } from './diagnostics';
import { createDiscovery } from './discovery';
import { createKeychain } from './keychain';
import type { PhoneLibraries } from './libraries/phone-libraries';
import { createMarkerFiles } from './marker-files';
import { createPermissions } from './permissions';
import { createRecordingFiles } from './recording-files';
import { createPhoneSpeech } from './speech';
import { createPhoneSystem } from './system/phone-system';

export function createPhoneServices(libraries: PhoneLibraries): Services {
  const { platform, streamEngine, visionCamera, Zeroconf } = libraries;
  if (platform === 'ios') streamEngine.createIosPrivacy().excludeAppDataFromBackup();

  const { core, device, cameraBridge } = streamEngine.getEngine();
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
    views: libraries.views,
  };
}
