import { attemptAsync } from 'es-toolkit';
import type Zeroconf from 'react-native-zeroconf';
import { createSerialQueue } from '../lib/state/serial-queue';
import type {
  DiscoveredStreamer,
  DiscoveryService,
  StreamerAdvertisement,
} from '../services/discovery-service';
import { reportError } from './native/recovered-errors';

/** `NSBonjourServices` in app.json must list it. */
const SERVICE_TYPE = { type: 'moblink', protocol: 'tcp' };

export function createDiscovery(zeroconf: Zeroconf): DiscoveryService {
  const runSerially = createSerialQueue();
  /** The system renames a service whose name is taken. */
  let publishedName: string | undefined;

  async function replaceAdvertisement(advertisement: StreamerAdvertisement | undefined): Promise<void> {
    const previousName = publishedName;
    publishedName = undefined;
    if (previousName) await attemptAsync(() => zeroconf.unpublishService(previousName));
    if (!advertisement) return;
    const { id, name, port } = advertisement;
    publishedName = (await zeroconf.publishService({ ...SERVICE_TYPE, name: id, port, txt: { name } })).name;
  }

  /** The library also lists services that it has not resolved, and those have only a name. */
  function listStreamers(): DiscoveredStreamer[] {
    return Object.values(zeroconf.getServices())
      .filter(({ port }) => port)
      .map(({ name, port, ipv4, txt }) => ({ id: name, name: txt?.name ?? '', port, addresses: ipv4 }));
  }

  // Its emitter throws an error that has no listener.
  zeroconf.on('error', (error) => reportError('discovery', error));

  return {
    setAdvertisement: (advertisement) =>
      void runSerially(() => replaceAdvertisement(advertisement)).catch((error) =>
        reportError('discovery.setAdvertisement', error),
      ),
    watchStreamers: (listener) => {
      const unsubscribe = zeroconf.subscribe('update', () => listener(listStreamers()));
      zeroconf.scan(SERVICE_TYPE);
      return () => {
        unsubscribe();
        zeroconf.stop();
      };
    },
  };
}
