import { expect, test } from 'vitest';
import { createStore } from '../lib/state/store';
import { loadPermissions } from './permissions';

test('the notification prompt follows the other prompts of the gate', async () => {
  const prompts = [];
  const service = {
    getStatus: async () => 'undetermined',
    request: async (permission) => {
      prompts.push(permission);
      return 'granted';
    },
    requestNotifications: async () => void prompts.push('notifications'),
  };
  const permissions = await loadPermissions(
    service,
    createStore(() => ({ isVisible: true })),
  );
  await permissions.requestUndetermined();
  expect(prompts).toEqual(['camera', 'microphone', 'localNetwork', 'notifications']);
});
