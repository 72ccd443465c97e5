import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { LOAD_TIMEOUT_MS } from './web-layer-recovery';

const ID = 'alerts';

async function launchWithLoadingSource() {
  const app = await launchTestApp();
  await app.runtime.browserSources.saveSource({ name: '', content: { url: 'https://example.com/a' } }, ID);
  return { ...app, getLayer: () => app.runtime.webLayers.getState()[ID] };
}

test('a load that never ends fails at the timeout', async () => {
  const { getLayer } = await launchWithLoadingSource();
  await vi.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);
  expect(getLayer().failure).toEqual({ cause: 'timeout' });
});

test('a load does not time out while the screen is locked', async () => {
  const { getLayer, setVisible } = await launchWithLoadingSource();
  setVisible(false);
  await vi.advanceTimersByTimeAsync(2 * LOAD_TIMEOUT_MS);
  expect(getLayer().status).toBe('loading');
});

test('a failed page is reloaded as soon as a network appears', async () => {
  const { core, device, deviceState } = await launchWithLoadingSource();
  deviceState.listener.onWebLayerStatus(ID, 'failed', 0);
  device.openWebLayer.mockClear();
  core.emitEvent({ type: 'networks', networks: [{ id: 'new', type: 'wifi', isDefault: true }] });
  expect(device.openWebLayer.mock.calls).toMatchObject([[{ id: ID }, {}]]);
});
