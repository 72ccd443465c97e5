import { once } from 'es-toolkit';
import type { Services } from '../../src/services/services';
import { createCameraService } from '../device/cameras/camera-service';
import { createDevice } from '../device/device';
import { Preview } from '../device/Preview';
import { WebTile } from '../device/WebTile';
import { updateEnvironment } from '../environment/environment-store';
import { backupFiles } from './backup-files';
import { clock } from './clock';
import { connectCore } from './core';
import { waitForDatabaseUnlock } from './database-lock';
import { diagnostics } from './diagnostics';
import { discovery } from './discovery';
import { markerFiles } from './marker-files';
import { network } from './network';
import { permissions } from './permissions';
import { RemoteImage } from './RemoteImage';
import { recordingFiles } from './recording-files';
import { secrets } from './secrets';
import { speechEngine } from './speech';
import { system } from './system';

/** Runs once per launch, although Fast Refresh runs effects again. */
export const loadServices = once(async (): Promise<Services> => {
  const core = await connectCore();
  await waitForDatabaseUnlock();
  // Gives the backend the stored environment.
  await updateEnvironment({});
  return {
    clock,
    core,
    device: await createDevice(),
    cameras: createCameraService(),
    diagnostics,
    discovery,
    permissions,
    secrets,
    markerFiles,
    backupFiles,
    recordingFiles,
    speechEngine,
    system,
    network,
    views: { Preview, RemoteImage, WebTile },
  };
});
