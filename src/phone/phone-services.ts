import * as FileSystem from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import * as ExpoSpeech from 'expo-speech';
import * as Keychain from 'react-native-keychain';
import { VisionCamera } from 'react-native-vision-camera';
import Zeroconf from 'react-native-zeroconf';
import { createIosPrivacy } from 'stream-engine/native';
import type { Services } from '../services/services';
import { createBackupFiles } from './backup-files';
import { createPhoneCameras } from './cameras/phone-cameras';
import { diagnostics } from './diagnostics';
import { createDiscovery } from './discovery';
import { createKeychain } from './keychain';
import { createMarkerFiles } from './marker-files';
import { getEngine } from './native/engine';
import { platform } from './native/platform';
import { createPermissions } from './permissions';
import { recordingFiles } from './recording-files';
import { createPhoneSpeech } from './speech';
import { createPhoneSystem } from './system/phone-system';
import { Preview } from './views/Preview';
import { RemoteImage } from './views/RemoteImage';
import { WebTile } from './views/WebTile';

export function createPhoneServices(): Services {
  if (platform === 'ios') createIosPrivacy().excludeAppDataFromBackup();

  const { core, device, cameraBridge } = getEngine();
  const system = createPhoneSystem();
  return {
    clock: { getTimeMs: () => core.getContinuousTimeMs() },
    core,
    device,
    cameras: createPhoneCameras({
      platform,
      visionCamera: VisionCamera,
      bridge: cameraBridge,
      device,
      system,
    }),
    diagnostics,
    discovery: createDiscovery(new Zeroconf()),
    permissions: createPermissions(),
    secrets: createKeychain(Keychain),
    markerFiles: createMarkerFiles(FileSystem),
    backupFiles: createBackupFiles(FileSystem, Sharing),
    recordingFiles,
    speechEngine: createPhoneSpeech(ExpoSpeech),
    system,
    network: { fetch: (url, init) => fetch(url, init), openWebSocket: (url) => new WebSocket(url) },
    views: { Preview, RemoteImage, WebTile },
  };
}
