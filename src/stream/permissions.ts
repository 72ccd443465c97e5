import { createStore, type ReadonlyStore } from '../lib/state/store';
import type { Permission, PermissionService, PermissionStatus } from '../services/permission-service';
import type { Environment } from './environment';

export const PERMISSIONS: readonly Permission[] = ['camera', 'microphone', 'localNetwork'];

export type PermissionStatuses = Record<Permission, PermissionStatus>;

export interface Permissions extends ReadonlyStore<PermissionStatuses> {
  requestUndetermined(): Promise<void>;
  openSettings(): void;
}

export function canCapture({ camera, microphone }: PermissionStatuses): boolean {
  return camera === 'granted' && microphone === 'granted';
}

export async function loadPermissions(
  service: PermissionService,
  environment: ReadonlyStore<Environment>,
): Promise<Permissions> {
  async function readStatuses(): Promise<PermissionStatuses> {
    const [camera, microphone, localNetwork] = await Promise.all([
      service.getStatus('camera'),
      service.getStatus('microphone'),
      service.getStatus('localNetwork'),
    ]);
    return { camera, microphone, localNetwork };
  }

  const initialStatuses = await readStatuses();
  const store = createStore(() => initialStatuses);

  // The user may return from the system's settings with other permissions.
  environment.subscribe(async ({ isVisible }, previous) => {
    if (isVisible && !previous.isVisible) store.setState(await readStatuses());
  });

  return {
    ...store,
    openSettings: () => service.openSettings(),
    requestUndetermined: async () => {
      for (const permission of PERMISSIONS) {
        if (store.getState()[permission] !== 'undetermined') continue;
        store.setState({ [permission]: await service.request(permission) });
      }
      await service.requestNotifications();
    },
  };
}
