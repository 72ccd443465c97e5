import { createStore } from '../../src/lib/state/store';
import type { Permission, PermissionService, PermissionStatus } from '../../src/services/permission-service';
import { environmentStore, updateEnvironment } from '../environment/environment-store';
import { activityStore } from './phone-activity';

export const PERMISSION_LABELS: Record<Permission, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  localNetwork: 'Local network',
};

export interface PermissionPrompt {
  permission: Permission;
  answer(status: PermissionStatus): void;
}

/** The system's prompt, while it is shown. */
export const promptStore = createStore<{ prompt?: PermissionPrompt }>(() => ({}));

export function setPermission(permission: Permission, status: PermissionStatus): Promise<void> {
  return updateEnvironment({
    permissions: { ...environmentStore.getState().permissions, [permission]: status },
  });
}

export const permissions: PermissionService = {
  getStatus: async (permission) => environmentStore.getState().permissions[permission],
  request: async (permission) => {
    if (environmentStore.getState().permissions[permission] === 'undetermined') {
      const status = await new Promise<PermissionStatus>((answer) =>
        promptStore.setState({ prompt: { permission, answer } }),
      );
      promptStore.setState({ prompt: undefined });
      await setPermission(permission, status);
    }
    return environmentStore.getState().permissions[permission];
  },
  requestNotifications: async () => {},
  openSettings: () =>
    activityStore.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 })),
};
