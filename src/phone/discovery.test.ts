import { expect, test, vi } from 'vitest';
import { createDiscovery } from './discovery';

const ADVERTISEMENT = { id: 'id', name: 'Phone', port: 7777 };

function createZeroconf(services = {}) {
  return {
    on: vi.fn(),
    subscribe: vi.fn(() => () => {}),
    scan: vi.fn(),
    getServices: () => services,
    publishService: vi.fn(async ({ name }) => ({ name: `${name} (2)` })),
    unpublishService: vi.fn(async () => null),
  };
}

test('the service has the id as its instance, and the name in its TXT record', async () => {
  const zeroconf = createZeroconf();
  createDiscovery(zeroconf).setAdvertisement(ADVERTISEMENT);
  await expect
    .poll(() => zeroconf.publishService.mock.calls)
    .toEqual([[{ type: 'moblink', protocol: 'tcp', name: 'id', port: 7777, txt: { name: 'Phone' } }]]);
});

test('a renamed service is withdrawn by its new name', async () => {
  const zeroconf = createZeroconf();
  const discovery = createDiscovery(zeroconf);
  discovery.setAdvertisement(ADVERTISEMENT);
  discovery.setAdvertisement(undefined);
  await expect.poll(() => zeroconf.unpublishService.mock.calls).toEqual([['id (2)']]);
});

test('only resolved services are listed', () => {
  const zeroconf = createZeroconf({
    a: { name: 'a' },
    id: { name: 'id', port: 7777, ipv4: ['192.168.1.30'], txt: { name: 'Phone' } },
  });
  const listener = vi.fn();
  createDiscovery(zeroconf).watchStreamers(listener);
  const [, emitUpdate] = zeroconf.subscribe.mock.lastCall;
  emitUpdate();
  expect(listener).toHaveBeenCalledWith([{ ...ADVERTISEMENT, addresses: ['192.168.1.30'] }]);
});
