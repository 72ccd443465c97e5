import { createContext } from 'react';
import type { CameraControls } from './camera-controls';
import type { CameraManager } from './camera-manager';
import type { PipLayoutStore } from './pip-layout-store';

interface Dependencies {
  cameraControls: CameraControls;
  cameraManager: CameraManager;
  pipLayout: PipLayoutStore;
}

export const CamerasContext = createContext<Dependencies | undefined>(undefined);
